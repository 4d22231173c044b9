import { disk } from '../../lib/disk';
import { generationKey } from '../format/keys';
import { parseJson, type Shape } from '../format/shapes';
import { reportDamage } from './health';

export class WriteFailure extends Error {}

/** The key that holds a value now, or will hold it. */
export type Slot<T> = { key: string; text: string | null; value: T | undefined };

/**
 * A write that failed can still show in later reads, as it does in iOS's cache. Such a text reads as the one before it,
 * so that the retry neither repeats the change nor takes it as saved.
 */
const failedWrites = new Map<string, { before: string | null; texts: (string | null)[] }>();

export async function readText(key: string): Promise<string | null> {
  const text = await disk.read(key);
  const failed = failedWrites.get(key);
  return failed?.texts.includes(text) ? failed.before : text;
}

export async function replaceText(key: string, before: string | null, after: string): Promise<void> {
  try {
    await disk.write(key, after);
    failedWrites.delete(key);
  } catch (cause) {
    const earlier = failedWrites.get(key)?.texts.filter((text) => text !== after) ?? [];
    failedWrites.set(key, { before, texts: [...earlier, after] });
    throw new WriteFailure(`Could not write ${key}`, { cause });
  }
}

/** Reports and steps over damaged values, so that none is ever written over. */
export async function readSlot<T>(baseKey: string, shape: Shape<T>): Promise<Slot<T>> {
  for (let generation = 0; ; generation++) {
    const key = generationKey(baseKey, generation);
    const text = await readText(key);
    if (text === null) return { key, text, value: undefined };
    const value = parseJson(text);
    if (shape(value)) return { key, text, value };
    reportDamage(key);
  }
}
