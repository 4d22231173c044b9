import type { Day } from '../day';

/** A number of days ending today, or all of the history. */
export const PERIODS = [7, 30, 'all'] as const;
export type Period = (typeof PERIODS)[number];

export function inPeriod<T extends { day: Day }>(items: readonly T[], period: Period, today: Day): readonly T[] {
  return period === 'all' ? items : items.filter((item) => item.day > today - period && item.day <= today);
}
