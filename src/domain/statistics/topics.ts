import type { Pool } from '../bank';
import { groupBy, sumOf } from '../collections';
import type { Progress } from '../progress';
import type { Tally } from './tally';

export type TopicFigures = { topicId: string; questionIds: string[]; tally: Tally };
export type RankedTopic = TopicFigures & { stake: number };

export const FEWEST_ANSWERS_TO_RANK = 5;

/** The topics that have questions in the pool, in the bank's order. */
export function topicFiguresOf(progress: Progress, pool: Pool): TopicFigures[] {
  return [...groupBy(pool.values(), (card) => card.topicId)].map(([topicId, cards]) => ({
    topicId,
    questionIds: cards.map((card) => card.id),
    tally: {
      right: sumOf(cards, (card) => progress.get(card.id)?.right ?? 0),
      total: sumOf(cards, (card) => progress.get(card.id)?.total ?? 0),
    },
  }));
}

export function isRankable({ tally }: TopicFigures): boolean {
  return tally.total >= FEWEST_ANSWERS_TO_RANK;
}

/** Most points at stake first. Topics with too few answers to rank come last. */
export function byStake(topics: readonly TopicFigures[], stakes: ReadonlyMap<string, number>): RankedTopic[] {
  return topics
    .map((topic) => ({ ...topic, stake: stakes.get(topic.topicId) ?? 0 }))
    .sort((a, b) => Number(isRankable(b)) - Number(isRankable(a)) || b.stake - a.stake);
}

/** The topics with enough answers to rank, lowest accuracy first. */
export function byWeakness(topics: readonly TopicFigures[]): TopicFigures[] {
  const share = ({ tally }: TopicFigures): number => tally.right / tally.total;
  return topics.filter(isRankable).sort((a, b) => share(a) - share(b));
}
