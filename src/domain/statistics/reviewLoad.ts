import { groupBy, range } from '../collections';
import type { Day } from '../day';
import { LAST_STAGE, type WrongNote } from '../review';
import type { Mark } from './ledger';

export type MissedQuestion = { questionId: string; misses: number; marks: Mark[] };

/** Questions due on each of the next 14 days, with overdue ones counted today. */
export function dueByDay(notebook: readonly WrongNote[], today: Day): { day: Day; count: number }[] {
  const days = groupBy(notebook, (note) => Math.max(today, note.nextReviewAt));
  return range(today, today + 13).map((day) => ({ day, count: days.get(day)?.length ?? 0 }));
}

export function countByStage(notebook: readonly WrongNote[]): number[] {
  const stages = groupBy(notebook, (note) => note.stage);
  return range(0, LAST_STAGE).map((stage) => stages.get(stage)?.length ?? 0);
}

/** Blanks are misses here, as in the notebook. Of two with equal misses, the one right less often comes first. */
export function mostMissed(marks: readonly Mark[], limit: number): MissedQuestion[] {
  return [...groupBy(marks, (mark) => mark.card)]
    .map(([card, own]) => ({ questionId: card.id, misses: own.filter((mark) => !mark.isCorrect).length, marks: own }))
    .filter((question) => question.misses > 0)
    .sort((a, b) => b.misses - a.misses || a.marks.length - b.marks.length)
    .slice(0, limit);
}
