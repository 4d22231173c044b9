import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { dayOf, isoDate } from '../domain/day';
import { planSchema, type PlanFields } from '../domain/planSchema';
import type { Settings } from '../domain/settings';
import { syncReminders } from '../store/reminders';
import { changeSettings, useSetting } from '../store/settings';
import { useToday } from '../store/today';

export type PlanForm = UseFormReturn<PlanFields>;

/** The typed settings as a form, which follows what is stored. */
export function usePlanForm(): PlanForm {
  const examDate = useSetting('examDate');
  const values = {
    dailyGoal: String(useSetting('dailyGoal')),
    examDate: examDate === null ? '' : isoDate(examDate),
    reminderTime: useSetting('reminderTime'),
  };
  return useForm({ values, resolver: yupResolver(planSchema), context: { today: useToday() } });
}

/** Stores fields that have passed the schema. Setting a date is the only thing that asks to send notifications. */
export function savePlan({ dailyGoal, examDate, reminderTime }: Partial<PlanFields>, more?: Partial<Settings>): void {
  void changeSettings({
    ...more,
    ...(dailyGoal !== undefined && { dailyGoal: Number(dailyGoal) }),
    ...(examDate !== undefined && { examDate: examDate === '' ? null : dayOf(examDate) }),
    ...(reminderTime !== undefined && { reminderTime }),
  });
  if (examDate) void syncReminders({ shouldAsk: true });
}

export async function saveIfValid(form: PlanForm, name: keyof PlanFields): Promise<void> {
  if (await form.trigger(name)) savePlan({ [name]: form.getValues(name) });
}
