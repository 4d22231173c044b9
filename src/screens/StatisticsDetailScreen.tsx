import type { ReactElement } from 'react';
import { HistoryPending } from '../components/app/HistoryPending';
import { SubjectDetail } from '../components/statistics/SubjectDetail';
import { Page, Scroller } from '../components/ui/Page';
import { useDetailTitle, useStatistics } from '../hooks/useStatistics';
import type { ScreenProps } from '../navigation/routes';
import { SUBJECTS } from '../store/statisticsView';

export function StatisticsDetailScreen({ route: { params } }: ScreenProps<'StatisticsDetail'>): ReactElement {
  // A typed URL can name anything.
  const detail = { ...params, subject: SUBJECTS.find((subject) => subject === params?.subject) ?? SUBJECTS[0] };
  const statistics = useStatistics();
  return (
    <Page title={useDetailTitle(detail)}>
      {statistics ? (
        <Scroller tabIndex={0} testID={`detail-${detail.subject}`}>
          <SubjectDetail {...statistics} {...detail} />
        </Scroller>
      ) : (
        <HistoryPending />
      )}
    </Page>
  );
}
