import { disk } from '../../lib/disk';
import { generationKey } from '../format/keys';
import { parseJson, type Shape } from '../format/shapes';
import { reportDamage } from './health';

export class WriteFailure extends Error {}

/** The key that holds a value now, or will hold it. */
export type Slot<T> = { key: string; text: string | null; value: T | undefined };

/**
 * A write that failed can still show in later reads, as it does in iOS's cache. It is then undone, so that the retry
 * neither repeats the change nor takes it as saved.
 */
const failedWrites = new Map<string, { before: string | null; after: string }>();

async function put(key: string, text: string | null): Promise<void> {
  try {
    await (text === null ? disk.remove(key) : disk.write(key, text));
  } catch (cause) {
    throw new WriteFailure(`Could not write ${key}`, { cause });
  }
  failedWrites.delete(key);
}

export async function readText(key: string): Promise<string | null> {
  const text = await disk.read(key);
  const failed = failedWrites.get(key);
  if (failed?.after !== text) return text;
  await put(key, failed.before);
  return failed.before;
}

/** `before` is what `readText` last gave. */
export function replaceText(key: string, before: string | null, after: string): Promise<void> {
  failedWrites.set(key, { before, after });
  return put(key, after);
}

export function removeText(key: string): Promise<void> {
  return put(key, null);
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
