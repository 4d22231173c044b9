import type { Day } from './day';

export const STANDINGS = ['mastered', 'learning', 'wrong', 'unseen'] as const;
export type Standing = (typeof STANDINGS)[number];

export type QuestionProgress = {
  right: number;
  total: number;
  standing: Exclude<Standing, 'unseen'>;
  lastDay: Day;
};

/** By question id, with the longest unseen first. */
export type Progress = ReadonlyMap<string, QuestionProgress>;

/** Adds an answer in place. */
export function addAnswer(progress: Map<string, QuestionProgress>, id: string, isCorrect: boolean, day: Day): void {
  const before = progress.get(id);
  progress.delete(id);
  progress.set(id, {
    right: (before?.right ?? 0) + Number(isCorrect),
    total: (before?.total ?? 0) + 1,
    standing: isCorrect ? standingWhenRight(before, day) : 'wrong',
    lastDay: day,
  });
}

function standingWhenRight(before: QuestionProgress | undefined, day: Day): 'learning' | 'mastered' {
  if (!before || before.standing === 'wrong') return 'learning';
  return before.lastDay === day ? before.standing : 'mastered';
}

export function standingOf(progress: Progress, id: string): Standing {
  return progress.get(id)?.standing ?? 'unseen';
}
