/** A quantity in log-odds of a right answer, with how unsure it still is. */
export type Belief = { mean: number; variance: number };

/** What is assumed of a new learner. Their own answers then move every one of these. */
export const STARTING_BELIEFS = {
  level: { mean: 0.3, variance: 2 },
  topic: { mean: 0, variance: 0.4 },
  unseen: { mean: 0, variance: 0.05 },
  lastWrong: { mean: 0.7, variance: 0.2 },
  lastRight: { mean: 1.7, variance: 0.2 },
  /** Multiplies log(1 + days on which the question was answered rightly). */
  practice: { mean: 1.2, variance: 0.15 },
  /** Multiplies log(days since the question was answered). */
  fading: { mean: -0.2, variance: 0.02 },
} as const satisfies Record<string, Belief>;

/** A literal, because spread copies made the pass over the history slower in V8. */
export function copyOf({ mean, variance }: Belief): Belief {
  return { mean, variance };
}

/** The less sure the log-odds, the nearer the chance stays to a half. */
export function chanceOf(mean: number, variance: number): number {
  return 1 / (1 + Math.exp(-mean / Math.sqrt(1 + (Math.PI / 8) * variance)));
}

/** A Kalman step: the less sure a belief, and the more it bore on the answer, the further it moves. */
export function revise(belief: Belief, bearing: number, surprise: number, information: number): void {
  const gain = belief.variance * bearing;
  belief.mean += gain * surprise;
  belief.variance -= gain * gain * information;
}
