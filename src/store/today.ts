import { create } from 'zustand';
import { dayOf, localTime, type Day } from '../domain/day';

/** The clock or the zone can change while the app is open, so midnight is never more than this far unchecked. */
const LONGEST_WAIT_MS = 30_000;

export const useToday = create<Day>(() => dayOf(Date.now()));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Reads today's date now, and again at midnight. */
export function refreshToday(): void {
  const now = Date.now();
  const today = dayOf(now);
  useToday.setState(today, true);
  clearTimeout(timer);
  timer = setTimeout(refreshToday, Math.min(LONGEST_WAIT_MS, localTime(today + 1).valueOf() - now));
}
