import { range, sumOf } from '../collections';
import { mondayOf, type Day } from '../day';
import { isGoalMet, logOn, type DailyLog, type DailyLogs } from '../goal';

/** A day without answers has no log, and so no goal of its own. */
export type GoalDay = { day: Day; log: DailyLog | null };

export type Habit = {
  fortnight: GoalDay[];
  daysMet: number;
  streak: number;
  /** Twelve weeks from a Monday, up to today. */
  calendar: GoalDay[];
  averageOnStudyDays: number | null;
};

export const CALENDAR_WEEKS = 12;

export function habitOf(logs: DailyLogs, today: Day, goal: number): Habit {
  const calendar = range(mondayOf(today) - (CALENDAR_WEEKS - 1) * 7, today).map((day) => ({
    day,
    log: day === today ? logOn(logs, day, goal) : (logs.get(day) ?? null),
  }));
  const fortnight = calendar.slice(-14);
  const lastDay = logs.has(today) ? today : today - 1;
  let streak = 0;
  while (logs.has(lastDay - streak)) streak++;
  return {
    fortnight,
    daysMet: fortnight.filter(({ log }) => log && isGoalMet(log)).length,
    streak,
    calendar,
    averageOnStudyDays: logs.size === 0 ? null : Math.round(sumOf(logs.values(), (log) => log.answered) / logs.size),
  };
}
