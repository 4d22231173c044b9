import type { Language, LicenceClass } from './bank';
import { range } from './collections';
import type { Day } from './day';
import { REAL_EXAM } from './scoring';

export type Settings = {
  isOnboarded: boolean;
  licenceClass: LicenceClass;
  questionCount: number;
  timerMinutes: number | null;
  dailyGoal: number;
  examDate: Day | null;
  /** HH:mm */
  reminderTime: string;
  /** Null follows the device. */
  language: Language | null;
  /** The last entitlement that the store gave. */
  isPremium: boolean;
  /** The keys of damaged values that the user has been told about. */
  knownDamage: string[];
};

export const QUESTION_COUNTS = [20, 30, 40];
export const TIMER_CHOICES = [null, ...range(2, 12).map((step) => step * 5)];
export const GOAL_RANGE = { min: 10, max: 200 } as const;
export const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

export const DEFAULT_SETTINGS: Settings = {
  isOnboarded: false,
  licenceClass: 'C2',
  ...REAL_EXAM,
  dailyGoal: 30,
  examDate: null,
  reminderTime: '08:00',
  language: null,
  isPremium: false,
  knownDamage: [],
};
