/** Raise it, with a migration, on any change that an earlier release could misread. */
export const FORMAT_VERSION = 1;

export const KEYS = {
  version: 'study/version',
  settings: 'study/settings',
  exams: 'study/exams',
  reports: 'study/reports',
  snapshot: 'study/snapshot',
} as const;

export function chunkKey(index: number): string {
  return `study/log/${index}`;
}

/** A damaged value stays where it is, and its successor takes the next of these keys. */
export function generationKey(key: string, generation: number): string {
  return generation === 0 ? key : `${key}~${generation}`;
}
