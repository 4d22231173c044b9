import type { Attempt } from '../domain/history';
import { createStopwatch } from '../lib/stopwatch';
import { settingsCell } from './settings';
import { record } from './study';
import { refreshToday } from './today';

/** Runs while a question is on screen in the foreground. */
export const questionWatch = createStopwatch();

/** The path by which every mode's answers are recorded. */
export function recordAttempt(attempt: Attempt): Promise<void> {
  refreshToday();
  return record({ kind: 'attempt', attempt, goal: settingsCell.get().dailyGoal });
}
