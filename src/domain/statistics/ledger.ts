import type { Card, LicenceClass, Pool } from '../bank';
import type { Day } from '../day';
import { logEvent, type DailyLog, type DailyLogs } from '../goal';
import { isBlank, isScored, markedItems, type Mode, type ScoredExam, type StudyEvent } from '../history';

export type Mark = {
  card: Card;
  day: Day;
  mode: Mode;
  isCorrect: boolean;
  isBlank: boolean;
  isFirstTry: boolean;
  seconds: number;
};

/** A history as one class sees it, oldest first and without removed questions. Every statistic starts here. */
export type Ledger = {
  /** The answers, and the blanks of submitted exams. */
  marks: Mark[];
  answers: Mark[];
  exams: ScoredExam[];
  /** Of all classes. */
  days: DailyLogs;
  hasOtherClasses: boolean;
};

export function ledgerOf(events: readonly StudyEvent[], licenceClass: LicenceClass, pool: Pool): Ledger {
  const days = new Map<Day, DailyLog>();
  const ledger: Ledger = { marks: [], answers: [], exams: [], days, hasOtherClasses: false };
  const answered = new Set<Card>();
  for (const event of events) {
    logEvent(days, event);
    if (event.kind !== 'attempt') continue;
    const { attempt } = event;
    if (attempt.licenceClass !== licenceClass) {
      ledger.hasOtherClasses ||= !attempt.items.every(isBlank);
      continue;
    }
    if (isScored(attempt)) ledger.exams.push(attempt);
    for (const item of markedItems(attempt)) {
      const card = pool.get(item.questionId);
      if (!card) continue;
      const blank = isBlank(item);
      const mark: Mark = {
        card,
        day: attempt.day,
        mode: attempt.mode,
        isCorrect: item.isCorrect,
        isBlank: blank,
        isFirstTry: !blank && !answered.has(card),
        seconds: item.seconds,
      };
      ledger.marks.push(mark);
      if (!blank) ledger.answers.push(mark);
      if (mark.isFirstTry) answered.add(card);
    }
  }
  return ledger;
}
