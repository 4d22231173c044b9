import { REAL_EXAM } from '../../scoring';

/** The weight of a mock against the one after it. */
const CARRIED = 0.7;
/** How far the next mock's blanks may stray, as a share of the usual number. */
const SWING = 0.15;

/**
 * The share of recent mock questions left blank. It is kept apart from what the learner knows, because time runs out
 * on well-known questions too, and because no amount of untimed practice says that it has stopped happening.
 */
export class BlankRate {
  private blanks = 0;
  private weight = 0;
  private count = 0;

  add(isBlank: boolean): void {
    if (this.count++ % REAL_EXAM.questionCount === 0) {
      this.blanks *= CARRIED;
      this.weight *= CARRIED;
    }
    if (isBlank) this.blanks++;
    this.weight++;
  }

  get mean(): number {
    return this.weight === 0 ? 0 : this.blanks / this.weight;
  }

  get variance(): number {
    return (SWING * this.mean) ** 2;
  }
}
