import type { LicenceClass, Pool } from '../bank';
import type { Day } from '../day';
import type { Prediction, ScoredExam } from '../history';
import { PASS_MARKS } from '../scoring';
import { fullPoolMocks } from './exams';
import { forecastOf, type Forecast, type Outcome } from './forecast';

export type NextStep =
  | { kind: 'mock'; reason: 'noForecast' | 'stale' | 'examSoon' }
  | { kind: 'notebook'; dueCount: number }
  | { kind: 'topic'; topicId: string };

type Situation = {
  hasForecast: boolean;
  dueCount: number;
  exams: readonly ScoredExam[];
  daysLeft: number | null;
  costliestTopicId: string;
  today: Day;
};

export type Outlook = 'ready' | 'close' | 'notYet';

export function predictionOf({ missing, chance, expected, low, high }: Forecast): Prediction | null {
  return missing ? null : { chance: Math.round(chance * 100), expected: Math.round(expected), low, high };
}

/** What to store with a mock that starts now. */
export function predictionFor(
  marks: readonly Outcome[],
  pool: Pool,
  licenceClass: LicenceClass,
  today: Day,
): Prediction | null {
  return predictionOf(forecastOf(marks, pool, PASS_MARKS[licenceClass], today));
}

export function outlookOf({ chance }: Prediction): Outlook {
  if (chance >= 85) return 'ready';
  return chance >= 50 ? 'close' : 'notYet';
}

export function nextStepOf({ hasForecast, dueCount, exams, daysLeft, costliestTopicId, today }: Situation): NextStep {
  if (!hasForecast) return { kind: 'mock', reason: 'noForecast' };
  if (dueCount > 0) return { kind: 'notebook', dueCount };
  if (daysLeft !== null && daysLeft >= 0 && daysLeft <= 2) return { kind: 'mock', reason: 'examSoon' };
  if (!fullPoolMocks(exams).some((exam) => exam.day > today - 3)) return { kind: 'mock', reason: 'stale' };
  return { kind: 'topic', topicId: costliestTopicId };
}

/** The new questions a day that would cover the pool in time. On the day of the exam, today is what is left. */
export function unseenPerDay(unseenCount: number, daysLeft: number | null): number | null {
  return daysLeft === null || daysLeft < 0 ? null : Math.ceil(unseenCount / Math.max(1, daysLeft));
}
