import { localTime, type Day } from './day';

export type Reminder = { daysLeft: number; at: number };

const REMINDER_DAYS = [7, 1, 0];

/** Null with no exam date, and negative once it has passed. */
export function daysToExam(examDate: Day | null, today: Day): number | null {
  return examDate === null ? null : examDate - today;
}

/** The reminders still to come, in the zone that the device is in now. */
export function remindersFor(examDate: Day | null, reminderTime: string, now: number): Reminder[] {
  if (examDate === null) return [];
  const [hour, minute] = reminderTime.split(':').map(Number);
  return REMINDER_DAYS.map((daysLeft) => ({
    daysLeft,
    at: localTime(examDate - daysLeft, hour, minute).valueOf(),
  })).filter((reminder) => reminder.at > now);
}
