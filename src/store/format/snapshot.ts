import { LICENCE_CLASSES } from '../../domain/bank';
import type { QuestionProgress } from '../../domain/progress';
import { LAST_STAGE } from '../../domain/review';
import type { Summary } from '../../domain/summary';
import { between, indexInto, listOf, objectOf, text, tupleOf, whole, type Shaped } from './shapes';
import { goalShape } from './values';

const SEEN_STANDINGS = ['wrong', 'learning', 'mastered'] as const;

const progressShape = listOf(tupleOf(text, whole, whole, indexInto(SEEN_STANDINGS), whole));

export const snapshotShape = objectOf({
  /** It sums up the chunks before this one. */
  nextChunk: between(0, Infinity),
  notes: listOf(tupleOf(text, whole, between(0, LAST_STAGE), whole, whole)),
  favourites: listOf(tupleOf(text, whole)),
  days: listOf(tupleOf(whole, whole, whole, goalShape)),
  progress: tupleOf(progressShape, progressShape, progressShape, progressShape),
  endedExams: listOf(text),
});

type Snapshot = Shaped<typeof snapshotShape>;

export function encodeSnapshot(summary: Summary, nextChunk: number): string {
  return JSON.stringify({
    nextChunk,
    notes: [...summary.notes].map(([id, note]) => [
      id,
      note.missCount,
      note.stage,
      note.nextReviewAt,
      note.lastMissedAt,
    ]),
    favourites: [...summary.favourites],
    days: [...summary.recentDays].map(([day, log]) => [day, log.answered, log.correct, log.goal]),
    progress: LICENCE_CLASSES.map((licenceClass) =>
      [...summary.progress[licenceClass]].map(([id, { right, total, standing, lastDay }]) => [
        id,
        right,
        total,
        SEEN_STANDINGS.indexOf(standing),
        lastDay,
      ]),
    ),
    endedExams: summary.endedExams,
  });
}

export function summaryIn({ notes, favourites, days, progress, endedExams }: Snapshot): Summary {
  const [MOPED, C2, C1, LARGE_SPECIAL] = progress.map(progressIn);
  return {
    notes: new Map(
      notes.map(([questionId, missCount, stage, nextReviewAt, lastMissedAt]) => [
        questionId,
        { questionId, missCount, stage, nextReviewAt, lastMissedAt },
      ]),
    ),
    favourites: new Map(favourites),
    recentDays: new Map(days.map(([day, answered, correct, goal]) => [day, { day, answered, correct, goal }])),
    progress: { MOPED, C2, C1, LARGE_SPECIAL },
    endedExams,
  };
}

function progressIn(rows: Shaped<typeof progressShape>): Map<string, QuestionProgress> {
  return new Map(
    rows.map(([id, right, total, standing, lastDay]) => [
      id,
      { right, total, standing: SEEN_STANDINGS[standing], lastDay },
    ]),
  );
}
