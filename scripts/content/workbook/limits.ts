import { unzipSync } from 'fflate';
import { sumOf } from '../../../src/domain/collections';
import { refuse } from '../problems';

const MEGABYTE = 2 ** 20;
const MOST_MEGABYTES = 20;
const MOST_ROWS = 20_000;

// Twenty thousand of the longest questions unpack to well under this.
const MOST_UNPACKED_MEGABYTES = 150;
const ROOM_FOR_TITLES = 1000;

const ROW_LIMIT = `${MOST_ROWS.toLocaleString('en')} rows`;

export function requireFileSize(name: string, bytes: number): void {
  if (bytes > MOST_MEGABYTES * MEGABYTE) refuse(name, `is over the limit of ${MOST_MEGABYTES} MB`);
}

export function requireRowCount(name: string, rows: number): void {
  if (rows > MOST_ROWS) refuse(name, `is over the limit of ${ROW_LIMIT}`);
}

function filledRows(sheetXml: Uint8Array): number {
  const rows = Buffer.from(sheetXml)
    .toString('latin1')
    .split(/<\/(?:\w+:)?row>/);
  return rows.filter((row) => /[^>]<\/(?:\w+:)?[vt]>/.test(row)).length;
}

/** The reader cannot stop early, and half a million rows fit in 20 MB, so they are roughly counted before it starts. */
export function requireQuickRead(name: string, workbook: Buffer): void {
  let unpacked = 0;
  const sheets = unzipSync(workbook, {
    filter: (entry) => {
      unpacked += entry.originalSize;
      if (unpacked > MOST_UNPACKED_MEGABYTES * MEGABYTE) {
        refuse(name, `unpacks to over ${MOST_UNPACKED_MEGABYTES} MB, far more than the limit of ${ROW_LIMIT} needs`);
      }
      return /worksheets\/[^/]+\.xml$/.test(entry.name);
    },
  });
  requireRowCount(name, sumOf(Object.values(sheets), filledRows) - ROOM_FOR_TITLES);
}
