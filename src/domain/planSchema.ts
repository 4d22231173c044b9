import { object, string, type InferType } from 'yup';
import { dayOf, isoDate, type Day } from './day';
import { GOAL_RANGE, TIME_OF_DAY } from './settings';

const FURTHEST_EXAM_DAYS = 5 * 366;

function isGoal(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= GOAL_RANGE.min && Number(text) <= GOAL_RANGE.max;
}

function isComingDate(text: string, today: Day): boolean {
  const day = dayOf(text);
  return isoDate(day) === text && day >= today && day <= today + FURTHEST_EXAM_DAYS;
}

/** The typed settings, as their fields hold them. An empty date means none. Validate with `{ today }` as context. */
export const planSchema = object({
  dailyGoal: string().defined().trim().test(isGoal),
  examDate: string()
    .defined()
    .test((text, { options }) => text === '' || isComingDate(text, options.context?.today)),
  reminderTime: string().defined().matches(TIME_OF_DAY),
});

export type PlanFields = InferType<typeof planSchema>;
