import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BankInfo } from '../../../src/domain/bank';

export const MANIFEST_FILE = 'json/manifest.json';

/** `bank` is the source folder, relative to the data folder. `pictures` holds a stamp for each built picture. */
export type Manifest = { bank: string; pictures: Record<string, string> };

/** A built file that is absent or damaged counts as never built: the next build writes it again. */
function readBuilt<T>(path: string): T | undefined {
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch {
    return undefined;
  }
}

export function readManifest(data: string): Manifest | undefined {
  return readBuilt(join(data, MANIFEST_FILE));
}

export function readBundledInfo(data: string): BankInfo | undefined {
  return readBuilt(join(data, 'json/bank.json'));
}
