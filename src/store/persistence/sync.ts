import { FORMAT_VERSION, KEYS } from '../format/keys';
import { between } from '../format/shapes';
import { readSlot, replaceText, WriteFailure } from './access';
import { useStorageHealth, type Trouble } from './health';

/** Brings one stored thing and its copy in memory into step: it reads first, then writes what is waiting. */
export type SyncJob = { run: () => Promise<void>; goesFirst?: boolean };

const RETRY_MS = 5000;

const wanted = new Set<SyncJob>();
const failed = new Map<SyncJob, Trouble>();
let running: Promise<void> | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Runs the job and any that failed before, one at a time. It never rejects: a failure shows in the storage health. */
export function sync(job?: SyncJob): Promise<void> {
  for (const earlier of failed.keys()) wanted.add(earlier);
  if (job) wanted.add(job);
  return (running ??= Promise.resolve().then(runWanted));
}

async function storedVersion(): Promise<number> {
  const { key, value } = await readSlot(KEYS.version, between(1, Infinity));
  // If this write fails, so will the jobs' own, and the next run tries it again.
  if (value === undefined) await replaceText(key, null, String(FORMAT_VERSION)).catch(() => {});
  return value ?? FORMAT_VERSION;
}

async function runWanted(): Promise<void> {
  clearTimeout(retryTimer);
  const version = await storedVersion().catch(() => null);
  const isFromNewerVersion = version !== null && version > FORMAT_VERSION;
  while (wanted.size > 0 && !isFromNewerVersion) {
    const waiting = [...wanted];
    const job = waiting.find((candidate) => candidate.goesFirst) ?? waiting[0];
    wanted.delete(job);
    const trouble = version === null ? 'read' : await troubleWith(job);
    if (trouble) failed.set(job, trouble);
    else failed.delete(job);
  }
  running = null;
  const [trouble = null] = failed.values();
  if (trouble) retryTimer = setTimeout(() => sync(), RETRY_MS);
  useStorageHealth.setState({ trouble, isFromNewerVersion });
}

async function troubleWith(job: SyncJob): Promise<Trouble | null> {
  try {
    await job.run();
    return null;
  } catch (error) {
    return error instanceof WriteFailure ? 'write' : 'read';
  }
}
