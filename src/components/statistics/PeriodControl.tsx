import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIODS } from '../../domain/statistics/period';
import { useStatisticsView } from '../../store/statisticsView';
import { Segments } from '../ui/Segments';

export function PeriodControl({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('statistics.period')}
      testID={testID}
      choices={PERIODS}
      value={useStatisticsView((view) => view.period)}
      labelOf={(period) => t(`statistics.periods.${period}`)}
      onChange={(period) => useStatisticsView.setState({ period })}
    />
  );
}
