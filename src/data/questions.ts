import type { Language, Question } from '../domain/bank';
import { lazyPart, type LazyPart } from '../lib/lazyPart';

export type QuestionBook = ReadonlyMap<string, Question>;

function byId(file: { default: unknown }): QuestionBook {
  return new Map((file.default as Question[]).map((question) => [question.id, question]));
}

export const QUESTION_BOOKS: Record<Language, LazyPart<QuestionBook>> = {
  ko: lazyPart(() => import('./json/questions.ko.json').then(byId)),
  en: lazyPart(() => import('./json/questions.en.json').then(byId)),
};
