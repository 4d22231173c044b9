import { isIP } from 'node:net';
import { resolve } from 'node:path';

export type Settings = {
  host: string;
  port: number;
  dbFile: string;
  postsPerMinute: number;
  trustedProxies: string[];
};

function wholeNumber(name: string, fallback: number, min: number, max: number): number {
  const text = process.env[name];
  if (!text) return fallback;
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new Error(`${name} must be a whole number from ${min} to ${max}, not "${text}".`);
  }
  return value;
}

function isAddressOrRange(text: string): boolean {
  const [, address = '', prefix = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefix) <= (version === 4 ? 32 : 128);
}

function addressList(name: string): string[] {
  const text: string | undefined = process.env[name];
  if (!text) return [];
  const entries = text.split(',').map((entry) => entry.trim());
  if (!entries.every(isAddressOrRange)) {
    throw new Error(`${name} must list IP addresses or ranges, such as "127.0.0.1,10.0.0.0/8", not "${text}".`);
  }
  return entries;
}

/** Made absolute so that libsql cannot take it for `:memory:` or the URL of a remote database. */
export function readDbFile(): string {
  return resolve(process.env.FEEDBACK_DB || 'feedback.db');
}

export function readSettings(): Settings {
  return {
    host: process.env.HOST || '127.0.0.1',
    port: wholeNumber('PORT', 8787, 0, 65_535),
    dbFile: readDbFile(),
    postsPerMinute: wholeNumber('FEEDBACK_RATE_LIMIT', 300, 1, 1_000_000),
    trustedProxies: addressList('FEEDBACK_TRUSTED_PROXIES'),
  };
}
