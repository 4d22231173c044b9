export type Stopwatch = {
  setRunning: (isRunning: boolean) => void;
  /** The whole milliseconds that it has run since the last lap. */
  lap: () => number;
};

/** Runs on the monotonic clock, so a change of the date or time does not move it. */
export function createStopwatch(): Stopwatch {
  let bankedMs = 0;
  let since: number | null = null;

  function setRunning(isRunning: boolean): void {
    const now = performance.now();
    if (since !== null) bankedMs += Math.max(0, now - since);
    since = isRunning ? now : null;
  }

  function lap(): number {
    setRunning(since !== null);
    const ms = Math.round(bankedMs);
    bankedMs = 0;
    return ms;
  }

  return { setRunning, lap };
}
