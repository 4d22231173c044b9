/** The drawing area in points. A chart's own positions run from 0 to 1, left to right and bottom to top. */
export type Size = { width: number; height: number };

export type Tick = { at: number; label: string };

/** Keeps marks at the ends of a scale inside the drawing. */
export const INSET = 8;

export function pointX({ width }: Size, x: number): number {
  return INSET + x * (width - 2 * INSET);
}

export function pointY({ height }: Size, y: number): number {
  return height - INSET - y * (height - 2 * INSET);
}

/** The position under a touch, held to the chart. */
export function positionAt({ width, height }: Size, left: number, top: number): { x: number; y: number } {
  const held = (share: number): number => Math.min(1, Math.max(0, share));
  return { x: held((left - INSET) / (width - 2 * INSET)), y: held(1 - (top - INSET) / (height - 2 * INSET)) };
}

/** A value's position between two ends. Where they are one, it stands in the middle. */
export function between(value: number, first: number, last: number): number {
  return first === last ? 0.5 : (value - first) / (last - first);
}

export function bandCentre(index: number, count: number): number {
  return (index + 0.5) / count;
}

export function nearest(xs: readonly number[], x: number): number {
  return xs.reduce((best, other, index) => (Math.abs(other - x) < Math.abs(xs[best] - x) ? index : best), 0);
}

/** A round top for a scale of counts, whose half is whole too. */
export function roundTop(highest: number): number {
  const step = [2, 10, 20, 100].find((candidate) => highest <= candidate * 5) ?? 200;
  return Math.max(2, Math.ceil(highest / step) * step);
}

export function ticksAt(values: number[], top: number): Tick[] {
  return values.map((value) => ({ at: value / top, label: String(value) }));
}
