import type { Day } from './day';
import { isBlank, type StudyEvent } from './history';

export type DailyLog = { day: Day; answered: number; correct: number; goal: number };
export type DailyLogs = ReadonlyMap<Day, DailyLog>;

/** Applies an event to the daily logs in place. The day touched last comes last. */
export function logEvent(logs: Map<Day, DailyLog>, event: StudyEvent): void {
  if (event.kind === 'goal') {
    const log = logs.get(event.day);
    if (log) logs.set(event.day, { ...log, goal: event.goal });
  } else if (event.kind === 'attempt') {
    const { day, items } = event.attempt;
    const log = logOn(logs, day, event.goal);
    for (const item of items) {
      if (!isBlank(item)) log.answered++;
      if (item.isCorrect) log.correct++;
    }
    logs.delete(day);
    if (log.answered > 0) logs.set(day, log);
  }
}

/** A day's counts against the goal now in force. */
export function logOn(logs: DailyLogs, day: Day, goal: number): DailyLog {
  const log = logs.get(day);
  return { day, answered: log?.answered ?? 0, correct: log?.correct ?? 0, goal };
}

/** Whole percent, rounded down so that 100 means met. */
export function completionOf({ answered, goal }: DailyLog): number {
  return Math.min(100, Math.floor((answered * 100) / goal));
}

export function isGoalMet(log: DailyLog): boolean {
  return log.answered >= log.goal;
}
