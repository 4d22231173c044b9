import { LICENCE_CLASSES, type BankInfo, type Card, type LicenceClass, type Pool } from '../domain/bank';
import info from './json/bank.json';

export const BANK = info as BankInfo;

const CARDS = BANK.cards.map(([id, topicOrder, classBits, correct, hasPicture]): Card => ({
  id,
  topicId: BANK.topics[topicOrder].id,
  classes: LICENCE_CLASSES.filter((_, bit) => classBits & (1 << bit)),
  correct,
  hasPicture: hasPicture === 1,
}));

const pools: Partial<Record<LicenceClass, Pool>> = {};

export function poolOf(licenceClass: LicenceClass): Pool {
  return (pools[licenceClass] ??= new Map(
    CARDS.filter((card) => card.classes.includes(licenceClass)).map((card) => [card.id, card]),
  ));
}
