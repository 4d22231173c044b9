import { addAnswer, standingOf, type Progress, type QuestionProgress, type Standing } from '../progress';
import type { Mark } from './ledger';
import type { Tally } from './tally';

export type Coverage = { seen: Tally; groups: Record<Standing, string[]> };

export function coverageOf(questionIds: readonly string[], progress: Progress): Coverage {
  const groups: Coverage['groups'] = { mastered: [], learning: [], wrong: [], unseen: [] };
  for (const id of questionIds) groups[standingOf(progress, id)].push(id);
  return { seen: { right: questionIds.length - groups.unseen.length, total: questionIds.length }, groups };
}

/** The progress that a part of the history makes by itself. */
export function progressOf(answers: readonly Mark[]): Progress {
  const progress = new Map<string, QuestionProgress>();
  for (const { card, isCorrect, day } of answers) addAnswer(progress, card.id, isCorrect, day);
  return progress;
}
