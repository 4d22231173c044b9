import type { Card } from '../../src/domain/bank';
import { range, sumOf } from '../../src/domain/collections';
import { REAL_EXAM, scoreOf } from '../../src/domain/scoring';
import type { Forecast, Outcome } from '../../src/domain/statistics/forecast';
import { paperForecast } from '../../src/domain/statistics/forecast/paperForecast';
import type { Answer } from './answerFile';
import type { Trial } from './measures';

const PAPER = REAL_EXAM.questionCount;

function rightIn(outcomes: readonly Outcome[]): number {
  return sumOf(outcomes, (outcome) => Number(outcome.isCorrect));
}

export function trialOf(
  { chance, low, high }: Pick<Forecast, 'chance' | 'low' | 'high'>,
  history: readonly Outcome[],
  paper: readonly Outcome[],
  passMark: number,
): Trial {
  const score = scoreOf(rightIn(paper), paper.length);
  return {
    chance,
    accuracy: rightIn(history) / history.length,
    passed: score >= passMark,
    inRange: low <= score && score <= high,
  };
}

/** Forecasts each run of 40 answers from those before it. Each run counts as one day. */
export function trialsOf(answers: readonly Answer[], rightToPass: number): Trial[] {
  const passMark = scoreOf(rightToPass, PAPER);
  const outcomes = answers.map(({ question, isCorrect }, index): Outcome => {
    const card: Card = { id: question, classes: [], topicId: 'all', correct: [], hasPicture: false };
    return { card, day: Math.floor(index / PAPER), isCorrect };
  });
  return range(1, Math.floor(outcomes.length / PAPER) - 1).map((day) => {
    const history = outcomes.slice(0, day * PAPER);
    const paper = outcomes.slice(day * PAPER, (day + 1) * PAPER);
    const cards = paper.map((outcome) => outcome.card);
    return trialOf(paperForecast(history, cards, passMark, day), history, paper, passMark);
  });
}
