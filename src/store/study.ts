import { create } from 'zustand';
import { isExam, sinceReset, type StudyEvent } from '../domain/history';
import { EMPTY_SUMMARY, summaryAfter, type Summary } from '../domain/summary';
import { append, readSealed, readToEnd, writeSnapshot, type LogEnd } from './persistence/log';
import { sync, type SyncJob } from './persistence/sync';

export type Study = {
  summary: Summary;
  /** The whole history. Null until a screen has asked for it and it has been read. */
  events: StudyEvent[] | null;
};

const MOST_EVENTS_A_WRITE = 20;

/** What is stored, with the events that are still to be saved on top. */
export const useStudy = create<Study>(() => ({ summary: EMPTY_SUMMARY, events: null }));

let end: LogEnd | null = null;
let unsaved: StudyEvent[] = [];
let wantsHistory = false;
/** The events of the chunks before `index`. */
let history = { index: 0, events: [] as StudyEvent[] };

function isRepeat(event: StudyEvent, summary: Summary): boolean {
  return event.kind === 'attempt' && summary.endedExams.includes(event.attempt.id);
}

async function save(): Promise<void> {
  const known = end;
  end = await readToEnd(known);
  if (end !== known) {
    const stored = summaryAfter(end.sealed, end.tail.events);
    unsaved = unsaved.filter((event) => !isRepeat(event, stored));
    useStudy.setState({ summary: summaryAfter(stored, unsaved), events: null });
    if (wantsHistory) void sync(historyJob);
  }
  while (unsaved.length > 0) {
    const batch = unsaved.slice(0, MOST_EVENTS_A_WRITE);
    end = await append(end, batch);
    unsaved = unsaved.filter((event) => !batch.includes(event));
  }
  end = await writeSnapshot(end);
}

async function readHistory(): Promise<void> {
  if (!wantsHistory || useStudy.getState().events) return;
  if (!end) throw new Error('The log has not been read');
  history = { index: end.index, events: history.events.concat(await readSealed(history.index, end)) };
  useStudy.setState({ events: sinceReset([...history.events, ...end.tail.events, ...unsaved]) });
}

const saveJob: SyncJob = { run: save, goesFirst: true };
const historyJob: SyncJob = { run: readHistory };

export function refreshStudy(): Promise<void> {
  return sync(saveJob);
}

/** The one way that anything enters the history. It shows at once and is saved straight after. */
export function record(event: StudyEvent): Promise<void> {
  const { summary, events } = useStudy.getState();
  if (!isRepeat(event, summary)) {
    // A reset does not wait behind what it would erase, which on a full disk could never be saved.
    unsaved = event.kind === 'reset' ? [event] : [...unsaved, event];
    useStudy.setState({ summary: summaryAfter(summary, [event]), events: events && sinceReset([...events, event]) });
  }
  return sync(saveJob);
}

export async function loadHistory(): Promise<void> {
  wantsHistory = true;
  if (!useStudy.getState().events) await sync(historyJob);
}

export function hasUnsavedExam(): boolean {
  return unsaved.some((event) => event.kind === 'attempt' && isExam(event.attempt));
}

export function toggleFavourite(questionId: string): void {
  const isStarred = useStudy.getState().summary.favourites.has(questionId);
  void record(isStarred ? { kind: 'unstar', questionId } : { kind: 'star', questionId, createdAt: Date.now() });
}
