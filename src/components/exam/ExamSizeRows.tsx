import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QUESTION_COUNTS, TIMER_CHOICES, type Settings } from '../../domain/settings';
import { CountIcon, TimerIcon } from '../../theme/icons';
import { RowGroup } from '../ui/RowGroup';
import { SelectRow } from '../ui/SelectRow';

export type ExamSize = Pick<Settings, 'questionCount' | 'timerMinutes'>;

type Props = ExamSize & { title: string; testID: string; onChange: (changes: Partial<ExamSize>) => void };

export function ExamSizeRows({ title, testID, questionCount, timerMinutes, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup title={title}>
      <SelectRow
        title={t('settings.questionCount')}
        icon={CountIcon}
        tone='exam'
        testID={`${testID}-count`}
        choices={QUESTION_COUNTS}
        value={questionCount}
        labelOf={(count) => t('general.questions', { count })}
        onChange={(count) => onChange({ questionCount: count })}
      />
      <SelectRow
        title={t('settings.timer')}
        icon={TimerIcon}
        tone='time'
        testID={`${testID}-timer`}
        choices={TIMER_CHOICES}
        value={timerMinutes}
        labelOf={(minutes) => (minutes === null ? t('settings.timerOff') : t('format.minutes', { minutes }))}
        onChange={(minutes) => onChange({ timerMinutes: minutes })}
      />
    </RowGroup>
  );
}
