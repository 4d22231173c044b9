import { LANGUAGES, LICENCE_CLASSES } from '../../domain/bank';
import type { ExamClock, ExamItem, OpenExam } from '../../domain/exam';
import type { Prediction } from '../../domain/history';
import { REPORT_REASONS, type ReportBody } from '../../domain/report';
import { REPORT_STATUSES, type FeedbackReport } from '../../domain/reportQueue';
import { GOAL_RANGE, TIME_OF_DAY, type Settings } from '../../domain/settings';
import { between, flag, listOf, objectOf, oneOf, orNull, text, whole } from './shapes';

const positive = between(1, Infinity);

export const goalShape = between(GOAL_RANGE.min, GOAL_RANGE.max);

export const predictionShape = objectOf<Prediction>({ chance: whole, expected: whole, low: whole, high: whole });

export const settingsShape = objectOf<Settings>({
  isOnboarded: flag,
  licenceClass: oneOf(LICENCE_CLASSES),
  questionCount: positive,
  timerMinutes: orNull(positive),
  dailyGoal: goalShape,
  examDate: orNull(whole),
  reminderTime: (value): value is string => text(value) && TIME_OF_DAY.test(value),
  language: orNull(oneOf(LANGUAGES)),
  isPremium: flag,
  knownDamage: listOf(text),
});

export const examsShape = listOf(
  objectOf<OpenExam>({
    id: text,
    mode: oneOf(['MOCK', 'FAV_MOCK']),
    licenceClass: oneOf(LICENCE_CLASSES),
    startedAt: whole,
    timeLimitSec: orNull(positive),
    prediction: orNull(predictionShape),
    clock: objectOf<ExamClock>({ elapsedMs: whole, readAt: whole }),
    position: between(0, Infinity),
    items: listOf(
      objectOf<ExamItem>({ questionId: text, selected: listOf(between(0, 4)), flagged: flag, shownMs: whole }),
    ),
  }),
);

export const reportsShape = listOf(
  objectOf<FeedbackReport>({
    body: objectOf<ReportBody>({
      id: text,
      questionId: text,
      reason: oneOf(REPORT_REASONS),
      comment: text,
      createdAt: text,
      bankVersion: whole,
    }),
    status: oneOf(REPORT_STATUSES),
    failedTries: whole,
  }),
);
