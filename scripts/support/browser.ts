import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import sirv from 'sirv';

export function chromiumOptions(...args: string[]): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM ?? execSync('command -v chromium || command -v google-chrome').toString().trim(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', ...args],
  };
}

/** Serves a folder on loopback as the plainest static server would, with no caching and no fallback page. */
export async function serveFolder(folder: string): Promise<string> {
  const server = createServer(sirv(folder, { dev: true }));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening).unref());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function storageOf(origin: string, stored: Record<string, string>): BrowserContextOptions['storageState'] {
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
