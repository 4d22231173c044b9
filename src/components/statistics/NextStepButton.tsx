import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NextStep } from '../../domain/statistics/readiness';
import { useDrillStarter } from '../../hooks/useDrillStarter';
import { useWords } from '../../hooks/useWords';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Layout';
import { Txt } from '../ui/Txt';

type Advice = { reason: string; label: string; go: () => void };

export function NextStepButton({ step }: { step: NextStep }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  const { practiseTopics } = useDrillStarter();

  function advice(): Advice {
    switch (step.kind) {
      case 'mock':
        return {
          reason: t(`readiness.why.${step.reason}`),
          label: t('statistics.takeMock'),
          go: () => navigation.navigate('ExamSetup'),
        };
      case 'notebook':
        return {
          reason: t('readiness.why.due'),
          label: t('readiness.reviewDue', { count: step.dueCount }),
          go: () => navigation.navigate('Notebook', { show: 'due' }),
        };
      case 'topic':
        return {
          reason: t('readiness.why.topic'),
          label: t('general.practiseNamed', { name: words.topic(step.topicId) }),
          go: () => practiseTopics([step.topicId]),
        };
    }
  }

  const { reason, label, go } = advice();
  return (
    <Column>
      <Txt as='tag'>{reason}</Txt>
      <ActionButton label={label} testID='next-step' onPress={go} />
    </Column>
  );
}
