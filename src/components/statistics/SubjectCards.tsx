import { memo, useDeferredValue, type ReactElement } from 'react';
import type { Overview } from '../../domain/statistics';
import type { Statistics } from '../../hooks/useStatistics';
import { sharedRecords } from '../../store/figures';
import { AccuracyCard } from './AccuracyCard';
import { CoverageCard } from './CoverageCard';
import { ExamsCard } from './ExamsCard';
import { GoalHistoryCard } from './GoalHistoryCard';
import { PeriodControl } from './PeriodControl';
import { ReadinessCard } from './ReadinessCard';
import { RecordsCard } from './RecordsCard';
import { ReviewCard } from './ReviewCard';
import { TopicsCard } from './TopicsCard';

// The cards that a change of period leaves alone.
const SummaryCard = memo(ReadinessCard);
const StandingCards = memo(function StandingCards({ overview }: { overview: Overview }): ReactElement {
  return (
    <>
      <CoverageCard coverage={overview.coverage} />
      <GoalHistoryCard overview={overview} />
      <ReviewCard overview={overview} />
      <RecordsCard records={sharedRecords(overview.ledger)} />
    </>
  );
});

const PeriodCards = memo(function PeriodCards({ overview, figures }: Statistics): ReactElement {
  return (
    <>
      <ExamsCard overview={overview} figures={figures} />
      <TopicsCard figures={figures} />
    </>
  );
});

/** The first screenful is drawn at once, and the cards under it straight after. */
export const SubjectCards = memo(function SubjectCards(statistics: Statistics): ReactElement {
  const below = useDeferredValue<Statistics | null>(statistics, null);
  return (
    <>
      <SummaryCard overview={statistics.overview} />
      <PeriodControl testID='period' />
      <AccuracyCard figures={statistics.figures} />
      {below && <PeriodCards {...below} />}
      {below && <StandingCards overview={below.overview} />}
    </>
  );
});
