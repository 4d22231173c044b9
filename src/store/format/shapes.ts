// Stored values are checked with these and not with yup, which is too slow to load at start or to run on every answer.

export type Shape<T> = (value: unknown) => value is T;
export type Shaped<S> = S extends Shape<infer T> ? T : never;

export const text: Shape<string> = (value) => typeof value === 'string';
export const flag: Shape<boolean> = (value) => typeof value === 'boolean';
export const whole: Shape<number> = (value): value is number => Number.isInteger(value);

export function between(min: number, max: number): Shape<number> {
  return (value): value is number => whole(value) && value >= min && value <= max;
}

export function indexInto(items: readonly unknown[]): Shape<number> {
  return between(0, items.length - 1);
}

export function oneOf<const T>(choices: readonly T[]): Shape<T> {
  return (value): value is T => choices.includes(value as T);
}

export function orNull<T>(shape: Shape<T>): Shape<T | null> {
  return (value) => value === null || shape(value);
}

export function listOf<T>(shape: Shape<T>): Shape<T[]> {
  return (value) => Array.isArray(value) && value.every(shape);
}

export function tupleOf<T extends unknown[]>(...shapes: { [I in keyof T]: Shape<T[I]> }): Shape<T> {
  return (value): value is T =>
    Array.isArray(value) && value.length === shapes.length && shapes.every((shape, index) => shape(value[index]));
}

export function objectOf<T>(shapes: { [K in keyof T]: Shape<T[K]> }): Shape<T> {
  const fields = Object.entries<Shape<unknown>>(shapes);
  return (value): value is T =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(([name, shape]) => shape((value as Record<string, unknown>)[name]));
}

/** Undefined where the text is not JSON. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
