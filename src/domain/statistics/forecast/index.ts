import type { Card, Pool } from '../../bank';
import { sumOf } from '../../collections';
import { REAL_EXAM } from '../../scoring';

export type Outcome = { card: Card; day: number; isCorrect: boolean; isBlank?: boolean };

export type Forecast = {
  missing: { questions: number; topics: number } | null;
  chance: number;
  expected: number;
  low: number;
  high: number;
  stakes: Map<string, number>;
};

export function forecastOf(outcomes: readonly Outcome[], pool: Pool, passMark: number, today: number): Forecast {
  const latest = new Map<string, Outcome>();
  for (const outcome of outcomes) {
    if (latest.get(outcome.card.id)?.day !== outcome.day) latest.set(outcome.card.id, outcome);
  }
  const rate = (sumOf(latest.values(), (outcome) => Number(outcome.isCorrect)) + 1) / (latest.size + 2);
  const stakes = new Map<string, number>();
  for (const { topicId } of pool.values()) {
    stakes.set(topicId, (stakes.get(topicId) ?? 0) + (100 * (1 - rate)) / pool.size);
  }
  const expected = 100 * rate;
  const questions = Math.max(0, Math.min(REAL_EXAM.questionCount, pool.size) - latest.size);
  return {
    missing: questions > 0 ? { questions, topics: 0 } : null,
    chance: 1 / (1 + Math.exp((passMark - expected) / 6)),
    expected,
    low: Math.max(0, Math.round(expected - 12)),
    high: Math.min(100, Math.round(expected + 12)),
    stakes,
  };
}
