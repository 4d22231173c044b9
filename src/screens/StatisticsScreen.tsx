import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HistoryPending } from '../components/app/HistoryPending';
import { SubjectCards } from '../components/statistics/SubjectCards';
import { SubjectDetail } from '../components/statistics/SubjectDetail';
import { ActionButton } from '../components/ui/ActionButton';
import { EmptyState } from '../components/ui/EmptyState';
import { Page, Scroller } from '../components/ui/Page';
import { Split } from '../components/ui/Split';
import { Tag } from '../components/ui/Tag';
import { Txt } from '../components/ui/Txt';
import { useIsTablet } from '../hooks/useScreenSize';
import { useDetailTitle, useStatistics, type Statistics } from '../hooks/useStatistics';
import { useSetting } from '../store/settings';
import { useStatisticsView } from '../store/statisticsView';
import { StatisticsIcon } from '../theme/icons';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statistics = useStatistics();
  const isTablet = useIsTablet();
  return (
    <Page
      isTab
      title={t('tabs.Statistics')}
      actions={<Tag label={t(`classes.${useSetting('licenceClass')}`)} tone='action' />}
    >
      {!statistics && <HistoryPending />}
      {statistics?.overview.isEmpty && (
        <Scroller>
          <EmptyState icon={StatisticsIcon} title={t('statistics.empty')}>
            <ActionButton
              label={t('statistics.takeMock')}
              testID='statistics-start'
              onPress={() => navigation.navigate('ExamSetup')}
            />
          </EmptyState>
        </Scroller>
      )}
      {statistics && !statistics.overview.isEmpty && (
        <Split detail={isTablet && <DetailPane {...statistics} />}>
          <Scroller>
            <SubjectCards {...statistics} />
          </Scroller>
        </Split>
      )}
    </Page>
  );
}

function DetailPane(statistics: Statistics): ReactElement {
  const detail = useStatisticsView((view) => view.detail);
  const title = useDetailTitle(detail);
  return (
    <Scroller key={title} tabIndex={0}>
      <Txt as='title' role='heading' aria-level={2}>
        {title}
      </Txt>
      <SubjectDetail {...statistics} {...detail} />
    </Scroller>
  );
}
