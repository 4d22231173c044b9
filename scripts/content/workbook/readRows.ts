import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import readExcelFile from 'read-excel-file/node';
import { messageOf, Refusal, refuse } from '../problems';
import type { Problem } from '../problems';
import { folded, textOf } from './cells';
import type { Cell } from './cells';
import { requireFileSize, requireQuickRead, requireRowCount } from './limits';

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

type Sheet = { sheet: string; data: Cell[][] };

// A title may hold a word such as "text", so it takes several column names to make a header.
const NAMES_IN_A_HEADER = 4;

function columnNamed(cell: Cell): Column | undefined {
  const name = folded(textOf(cell)).replace(/[\s_-]/g, '');
  return COLUMNS.find((column) => column === name);
}

function isHeader(row: Cell[]): boolean {
  return COLUMNS.filter((column) => row.some((cell) => columnNamed(cell) === column)).length >= NAMES_IN_A_HEADER;
}

function rowsOf({ sheet, data }: Sheet, prefix: string, notes: Problem[]): SheetRow[] {
  const headerIndex = data.findIndex(isHeader);
  if (headerIndex < 0) {
    if (data.length > 0) notes.push({ where: `sheet "${sheet}"`, cause: 'has no header row, so it was left out' });
    return [];
  }
  const header = data[headerIndex];
  const columns = header.map(columnNamed);
  const where = `${prefix}row ${headerIndex + 1}`;
  const absent = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (absent.length > 0) refuse(where, `the header has no column ${absent.join(', ')}`);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated) refuse(where, `the header has the column ${repeated} twice`);
  for (const name of header
    .filter((_, index) => !columns[index])
    .map(textOf)
    .filter(Boolean)) {
    notes.push({ where, cause: `the column "${name}" is not one of ours, so it was left out` });
  }

  return data.slice(headerIndex + 1).flatMap((row, offset) => {
    const cells = columns.flatMap((column, index) => (column ? [[column, row[index]] as const] : []));
    const isBlank = cells.every(([, cell]) => textOf(cell) === '');
    const repeatsHeader = cells.every(([column, cell]) => columnNamed(cell) === column);
    return isBlank || repeatsHeader
      ? []
      : [{ place: `${prefix}row ${headerIndex + offset + 2}`, cells: Object.fromEntries(cells) }];
  });
}

async function readSheets(path: string): Promise<Sheet[]> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) refuse(path, 'there is no such file');
  requireFileSize(basename(path), file.size);
  const workbook = readFileSync(path);
  try {
    requireQuickRead(basename(path), workbook);
    return (await readExcelFile(workbook)) as Sheet[];
  } catch (error) {
    if (error instanceof Refusal) throw error;
    refuse(basename(path), `cannot be read (${messageOf(error)}); save it as an .xlsx workbook without a password`);
  }
}

/** The rows under the header of every sheet that has one. What is left out goes into `notes`. */
export async function readRows(path: string, notes: Problem[]): Promise<SheetRow[]> {
  const sheets = await readSheets(path);
  const rows = sheets.flatMap((sheet) => rowsOf(sheet, sheets.length > 1 ? `sheet "${sheet.sheet}", ` : '', notes));
  requireRowCount(basename(path), rows.length);
  if (rows.length === 0) refuse(basename(path), `has no questions under a header with ${REQUIRED_COLUMNS.join(', ')}`);
  return rows;
}
