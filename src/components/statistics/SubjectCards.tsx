import { memo, type ReactElement } from 'react';
import type { Overview } from '../../domain/statistics';
import type { Statistics } from '../../hooks/useStatistics';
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
      <RecordsCard records={overview.records} />
    </>
  );
});

export const SubjectCards = memo(function SubjectCards({ overview, figures }: Statistics): ReactElement {
  return (
    <>
      <SummaryCard overview={overview} />
      <PeriodControl testID='period' />
      <AccuracyCard figures={figures} />
      <ExamsCard overview={overview} figures={figures} />
      <TopicsCard figures={figures} />
      <StandingCards overview={overview} />
    </>
  );
});
