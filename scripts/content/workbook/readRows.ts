import { basename } from 'node:path';
import { refuse } from '../problems';
import type { Problem } from '../problems';
import { folded, textOf } from './cells';
import type { Cell } from './cells';
import { requireRowCount } from './limits';
import { readSheets } from './readSheets';
import type { Row, Sheet } from './readSheets';

export const REQUIRED_COLUMNS = [
  'id',
  'classes',
  'topic',
  'language',
  'text',
  'option1',
  'option2',
  'option3',
  'option4',
  'correct',
] as const;
export const COLUMNS = [...REQUIRED_COLUMNS, 'option5', 'explanation', 'image', 'source'] as const;
export type Column = (typeof COLUMNS)[number];

/** `place` names the row as the spreadsheet numbers it. */
export type SheetRow = { place: string; cells: Partial<Record<Column, Cell>> };

// A title may hold a word such as "text", so it takes several column names to make a header.
const NAMES_IN_A_HEADER = 4;

function columnNamed(cell: Cell | undefined): Column | undefined {
  const name = folded(textOf(cell)).replace(/[\s_-]/g, '');
  return COLUMNS.find((column) => column === name);
}

function isHeader({ cells }: Row): boolean {
  return new Set([...cells.values()].map(columnNamed).filter(Boolean)).size >= NAMES_IN_A_HEADER;
}

/** The letters under which the header has each column. */
function lettersByColumn(header: Row, where: string, notes: Problem[]): Map<Column, string> {
  const found = new Map<Column, string>();
  for (const [letters, cell] of header.cells) {
    const column = columnNamed(cell);
    if (column && found.has(column)) refuse(where, `the header has the column ${column} twice`);
    if (column) found.set(column, letters);
    else if (textOf(cell))
      notes.push({ where, cause: `the column "${textOf(cell)}" is not one of ours, so it was left out` });
  }
  const absent = REQUIRED_COLUMNS.filter((column) => !found.has(column));
  if (absent.length > 0) refuse(where, `the header has no column ${absent.join(', ')}`);
  return found;
}

function rowsOf({ name, rows }: Sheet, prefix: string, notes: Problem[]): SheetRow[] {
  const headerIndex = rows.findIndex(isHeader);
  if (headerIndex < 0) {
    if (rows.length > 0) notes.push({ where: `sheet "${name}"`, cause: 'has no header row, so it was left out' });
    return [];
  }
  const placeOf = ({ number }: Row): string => `${prefix}row ${number}`;
  const columns = [...lettersByColumn(rows[headerIndex], placeOf(rows[headerIndex]), notes)];

  return rows.slice(headerIndex + 1).flatMap((row) => {
    const cells = columns.map(([column, letters]) => [column, row.cells.get(letters)] as const);
    const isBlank = cells.every(([, cell]) => textOf(cell) === '');
    const repeatsHeader = cells.every(([column, cell]) => columnNamed(cell) === column);
    return isBlank || repeatsHeader ? [] : [{ place: placeOf(row), cells: Object.fromEntries(cells) }];
  });
}

/** The rows under the header of every sheet that has one. What is left out goes into `notes`. */
export async function readRows(path: string, notes: Problem[]): Promise<SheetRow[]> {
  const sheets = await readSheets(path);
  const rows = sheets.flatMap((sheet) => rowsOf(sheet, sheets.length > 1 ? `sheet "${sheet.name}", ` : '', notes));
  requireRowCount(basename(path), rows.length);
  if (rows.length === 0) refuse(basename(path), `has no questions under a header with ${REQUIRED_COLUMNS.join(', ')}`);
  return rows;
}
