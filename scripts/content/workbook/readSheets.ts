import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import type { Workbook } from '@borgar/xlsx-convert';
import { format, isDateFormat } from 'numfmt';
import { groupBy } from '../../../src/domain/collections';
import { messageOf, Refusal, refuse } from '../problems';
import type { Cell } from './cells';
import { requireFileSize, requireQuickRead } from './limits';
import { regionalFormats } from './numberFormats';

/** `cells` are keyed by their column's letters. */
export type Row = { number: number; cells: Map<string, Cell> };
export type Sheet = { name: string; rows: Row[] };

type StoredCell = Workbook['sheets'][number]['cells'][string];

const DAYS_FROM_1900_TO_1904 = 1462;

function cellOf({ v: value, t: type }: StoredCell, pattern: string, countsFrom1904: boolean): Cell {
  if (value === undefined || value === null) {
    return { value: '', shown: '', fault: 'holds a formula with no saved result; open the workbook and save it again' };
  }
  if (type === 'e') return { value, shown: String(value), fault: `holds the error ${value}` };
  try {
    const isDate = typeof value === 'number' && isDateFormat(pattern);
    // A duration, such as [h]:mm, has no day to move.
    const isMoved = isDate && countsFrom1904 && !/\[(h+|m+|s+)\]/i.test(pattern);
    return { value, isDate, shown: format(pattern, isMoved ? value + DAYS_FROM_1900_TO_1904 : value) };
  } catch {
    const fault = `has the number format ${pattern}, which cannot be read; format the cell as text and type it again`;
    return { value, shown: String(value), fault: typeof value === 'number' ? fault : undefined };
  }
}

function sheetsOf({ sheets, styles, calculationProperties }: Workbook, regional: (string | undefined)[]): Sheet[] {
  const patternOf = ({ s: style = 0 }: StoredCell): string =>
    regional[style] ?? styles?.[style]?.numberFormat ?? 'General';
  return sheets.map(({ name, cells }) => {
    const filled = Object.entries(cells)
      .filter(([, stored]) => (stored.v ?? stored.f) !== undefined)
      .map(([address, stored]) => ({
        letters: address.replace(/\d+/, ''),
        number: Number(address.replace(/\D+/, '')),
        cell: cellOf(stored, patternOf(stored), calculationProperties?.epoch === 1904),
      }));
    const rows = [...groupBy(filled, ({ number }) => number)].map(([number, own]) => ({
      number,
      cells: new Map(own.map(({ letters, cell }) => [letters, cell])),
    }));
    return { name, rows };
  });
}

/** The rows that hold anything, sheet by sheet. */
export async function readSheets(path: string): Promise<Sheet[]> {
  const name = basename(path);
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) refuse(path, 'there is no such file');
  requireFileSize(name, file.size);
  const workbook = readFileSync(path);
  // The reader's CommonJS build requires a package that can only be imported.
  const { convertBinary } = await import('@borgar/xlsx-convert');
  try {
    requireQuickRead(name, workbook);
    return sheetsOf(await convertBinary(workbook, name), regionalFormats(workbook));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    refuse(name, `cannot be read (${messageOf(error)}); save it as an .xlsx workbook without a password`);
  }
}
