import { range } from '../../domain/collections';
import type { StudyEvent } from '../../domain/history';
import { EMPTY_SUMMARY, summaryAfter, type Summary } from '../../domain/summary';
import { CHUNK_CHARACTERS, decodeChunk, encodeChunk, type Chunk } from '../format/chunks';
import { chunkKey, KEYS } from '../format/keys';
import { encodeSnapshot, snapshotShape, summaryIn } from '../format/snapshot';
import { readSlot, readText, removeText, replaceText } from './access';
import { reportDamage } from './health';

/** The end of the stored log. Only the last chunk, the tail, ever takes more rows. */
export type LogEnd = {
  index: number;
  text: string | null;
  tail: Chunk;
  /** Of the chunks before the tail. */
  sealed: Summary;
  /** The chunk that the stored snapshot stops before. */
  snapshotIndex: number;
};

const NO_CHUNK: Chunk = { events: [], isDamaged: false };

function chunkIn(index: number, text: string | null): Chunk {
  const chunk = text === null ? NO_CHUNK : decodeChunk(text);
  if (chunk.isDamaged) reportDamage(chunkKey(index));
  return chunk;
}

function nextChunk(end: LogEnd, text: string): LogEnd {
  const index = end.index + 1;
  return { ...end, index, text, tail: chunkIn(index, text), sealed: summaryAfter(end.sealed, end.tail.events) };
}

async function startFromSnapshot(): Promise<LogEnd> {
  const { value } = await readSlot(KEYS.snapshot, snapshotShape);
  const index = value?.nextChunk ?? 0;
  return { index, text: null, tail: NO_CHUNK, sealed: value ? summaryIn(value) : EMPTY_SUMMARY, snapshotIndex: index };
}

/** Reads on to the end of the log. Gives back the same object if nothing was added. */
export async function readToEnd(known: LogEnd | null): Promise<LogEnd> {
  let end = known ?? (await startFromSnapshot());
  for (;;) {
    // In this order, a chunk that another tab is just sealing is read whole.
    const following = await readText(chunkKey(end.index + 1));
    const text = await readText(chunkKey(end.index));
    if (text !== end.text) end = { ...end, text, tail: chunkIn(end.index, text) };
    if (following === null) return end;
    end = nextChunk(end, following);
  }
}

/** The events of the chunks from `first` up to the tail. */
export async function readSealed(first: number, end: LogEnd): Promise<StudyEvent[]> {
  const texts = await Promise.all(range(first, end.index - 1).map((index) => readText(chunkKey(index))));
  return texts.flatMap((text, offset) => chunkIn(first + offset, text ?? '').events);
}

/** Commits the events with one write. A reset, which must come first among them, starts a chunk. */
export async function append(end: LogEnd, events: StudyEvent[]): Promise<LogEnd> {
  const isReset = events[0].kind === 'reset';
  // Dropping the snapshot, which the log can rebuild, makes room for a reset on a full disk.
  if (isReset) await removeText((await readSlot(KEYS.snapshot, snapshotShape)).key);
  const joined = encodeChunk([...end.tail.events, ...events]);
  if (end.text === null || (!isReset && !end.tail.isDamaged && joined.length <= CHUNK_CHARACTERS)) {
    await replaceText(chunkKey(end.index), end.text, joined);
    return { ...end, text: joined, tail: decodeChunk(joined), snapshotIndex: isReset ? 0 : end.snapshotIndex };
  }
  const text = encodeChunk(events);
  await replaceText(chunkKey(end.index + 1), null, text);
  return nextChunk(end, text);
}

/** Brings the snapshot up to the tail. After a reset, it first empties the chunks that the reset made void. */
export async function writeSnapshot(end: LogEnd): Promise<LogEnd> {
  if (end.snapshotIndex === end.index) return end;
  let { sealed } = end;
  if (end.tail.events[0]?.kind === 'reset') {
    sealed = summaryAfter(sealed, [{ kind: 'reset' }]);
    for (const index of range(0, end.index - 1)) await replaceText(chunkKey(index), '[]', '[]');
  }
  const slot = await readSlot(KEYS.snapshot, snapshotShape);
  await replaceText(slot.key, slot.text, encodeSnapshot(sealed, end.index));
  return { ...end, snapshotIndex: end.index };
}
