import type { Card, LicenceClass, Pool } from './bank';
import { dayOf } from './day';
import { answerSeconds, type Attempt, type DrillMode } from './history';
import { standingOf, type Progress } from './progress';
import { shuffled, type Random } from './random';
import type { WrongNote } from './review';
import { isRightChoice } from './scoring';

/** A practice or review: an untimed run of questions, each marked as it is answered. */
export type Drill = {
  id: string;
  mode: DrillMode;
  licenceClass: LicenceClass;
  startedAt: number;
  questionIds: string[];
};

export const QUICK_REVIEW_SIZE = 10;
export const PRACTICE_SIZES = [10, 20, 30] as const;

/** Unseen questions first, then those last answered wrongly, then the longest unseen. */
export function practiceOrder(ids: readonly string[], progress: Progress, random: Random): string[] {
  const wanted = new Set(ids);
  const seen = [...progress.keys()].filter((id) => wanted.has(id));
  return [
    ...shuffled(
      ids.filter((id) => !progress.has(id)),
      random,
    ),
    ...seen.filter((id) => standingOf(progress, id) === 'wrong'),
    ...seen.filter((id) => standingOf(progress, id) !== 'wrong'),
  ];
}

/** The notebook in its order, which puts the most overdue first, and then random questions. */
export function quickReviewOf(notebook: readonly WrongNote[], pool: Pool, random: Random): string[] {
  const missed = notebook.map((note) => note.questionId);
  return [...new Set([...missed, ...shuffled(pool.keys(), random)])].slice(0, QUICK_REVIEW_SIZE);
}

export function idsInTopics(pool: Pool, topicIds: readonly string[]): string[] {
  return [...pool.values()].filter((card) => topicIds.includes(card.topicId)).map((card) => card.id);
}

export function drillAnswer(drill: Drill, card: Card, selected: number[], shownMs: number, now: number): Attempt {
  const seconds = answerSeconds(shownMs);
  const isCorrect = isRightChoice(selected, card.correct);
  return {
    id: drill.id,
    mode: drill.mode,
    licenceClass: drill.licenceClass,
    status: 'SUBMITTED',
    startedAt: drill.startedAt,
    day: dayOf(now),
    timeLimitSec: null,
    elapsedSec: seconds,
    score: null,
    passed: null,
    prediction: null,
    items: [
      { questionId: card.id, selected: [...selected].sort(), isCorrect, flagged: false, seconds, answeredAt: now },
    ],
  };
}
