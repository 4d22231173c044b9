import { groupBy, sumOf } from '../../src/domain/collections';

/** One forecast beside what then happened. `accuracy` is the share of right answers before it. */
export type Trial = { chance: number; accuracy: number; passed: boolean; inRange: boolean };

export type Measures = {
  forecasts: number;
  brier: number;
  brierAccuracy: number;
  calibrationError: number;
  rangeCoverage: number;
};

const BANDS = 5;

export function measuresOf(trials: readonly Trial[]): Measures {
  const average = (valueOf: (trial: Trial) => number): number => sumOf(trials, valueOf) / trials.length;
  const miss = (trial: Trial): number => trial.chance - Number(trial.passed);
  const bands = groupBy(trials, (trial) => Math.min(BANDS - 1, Math.floor(trial.chance * BANDS)));
  return {
    forecasts: trials.length,
    brier: average((trial) => miss(trial) ** 2),
    brierAccuracy: average((trial) => (trial.accuracy - Number(trial.passed)) ** 2),
    calibrationError: sumOf(bands.values(), (band) => Math.abs(sumOf(band, miss))) / trials.length,
    rangeCoverage: average((trial) => Number(trial.inRange)),
  };
}
