import type { Belief } from './belief';

/** The share of a good or bad day that is left a day later. */
const CARRIED = 0.25;
/** The variance of form between sittings. `weight` makes the start count for about two mocks. */
const SWING = { start: 0.15, weight: 60, least: 0.02 };

/** Good and bad days. It learns how far this learner swings, so that a steady one gets a narrower range. */
export class Form {
  readonly now: Belief = { mean: 0, variance: SWING.start };
  private readonly atStart: Belief = { mean: 0, variance: SWING.start };
  private swing = SWING.start;
  private swingSum = SWING.start * SWING.weight;
  private swingWeight = SWING.weight;

  startSitting(daysLater: number): void {
    this.learnSwing();
    const carried = CARRIED ** daysLater;
    this.now.mean *= carried;
    this.now.variance = carried ** 2 * this.now.variance + (1 - carried ** 2) * this.swing;
    this.atStart.mean = this.now.mean;
    this.atStart.variance = this.now.variance;
  }

  /** Form should move about as far as its variance fell. Moving further means that the swing was too small. */
  private learnSwing(): void {
    const foreseen = this.atStart.variance - this.now.variance;
    const excess = (this.now.mean - this.atStart.mean) ** 2 - foreseen;
    const weight = (foreseen / this.atStart.variance ** 2) ** 2;
    this.swingSum += weight * this.swing + excess / this.atStart.variance ** 2;
    this.swingWeight += weight;
    this.swing = Math.max(SWING.least, this.swingSum / this.swingWeight);
  }
}
