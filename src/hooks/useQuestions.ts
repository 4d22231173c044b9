import { QUESTION_BOOKS, type QuestionBook } from '../data/questions';
import { useLanguage } from './useLanguage';
import { useLazyPart } from './useLazyPart';

/** The bank's wording in the current language, or undefined for the moment that it takes to load. */
export function useQuestions(): QuestionBook | undefined {
  return useLazyPart(QUESTION_BOOKS[useLanguage()]);
}
