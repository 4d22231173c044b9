import type { Card } from './bank';
import { groupBy } from './collections';
import { shuffled, type Random } from './random';

/**
 * Draws a paper without repeats. Topics are lined up in random order and every (pool ÷ count)th card is taken from a
 * random start, so each topic gets its share rounded up or down and every card is equally likely.
 */
export function drawPaper(cards: readonly Card[], count: number, random: Random): Card[] {
  const size = Math.min(count, cards.length);
  const topics = groupBy(cards, (card) => card.topicId).values();
  const lineUp = shuffled(topics, random).flatMap((topic) => shuffled(topic, random));
  const start = Math.floor(random() * cards.length);
  const paper = Array.from({ length: size }, (_, step) => lineUp[Math.floor((start + step * cards.length) / size)]);
  return shuffled(paper, random);
}
