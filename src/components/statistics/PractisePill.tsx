import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRACTICE_SIZES } from '../../domain/drill';
import { useDrillStarter } from '../../hooks/useDrillStarter';
import { PillButton } from '../ui/PillButton';

type Props = { name: string; questionIds: readonly string[]; testID?: string };

/** Starts a short practice on some questions. `name` tells a screen reader which. */
export function PractisePill({ name, questionIds, testID }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { practise } = useDrillStarter();
  if (questionIds.length === 0) return null;
  return (
    <PillButton
      label={t('general.practise')}
      aria-label={t('general.practiseNamed', { name })}
      testID={testID}
      onPress={() => practise(questionIds, PRACTICE_SIZES[0])}
    />
  );
}
