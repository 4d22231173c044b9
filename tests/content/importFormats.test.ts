import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importWorkbook } from '../../scripts/content/workbook/importWorkbook';
import { bookOf, editPart, HEADER, imported, row } from './support';

const EIGHT_O_CLOCK = 8 / 24;
const SECOND_OF_JANUARY_2026 = 46_024;

const bookWith = (value, format) => bookOf([HEADER, row({ option1: { value, format } })]);
const firstOption = async (request) => (await importWorkbook(request)).bank.questions[0].options[0].en;

test.each([
  ['0.03%', 0.0003, '0.00%'],
  ['60,000', 60_000, '#,##0'],
  ['60,000원', 60_000, '#,##0"원"'],
  ['₩ 60,000', 60_000, '_-"₩" * #,##0_-'],
  ['1.50', 1.5, '0.00'],
  ['1/2', 0.5, '# ?/?'],
  ['08:00', EIGHT_O_CLOCK, 'hh:mm'],
  ['오전 8:00', EIGHT_O_CLOCK, '[$-412]AM/PM h:mm'],
  ['36:00', 1.5, '[h]:mm'],
  ['1월 2일', SECOND_OF_JANUARY_2026, 'm"월" d"일"'],
  ['0.0003', 0.0003, undefined],
  ['0.03%', '0.03%', '@'],
])('imports %s from %s in the format %s', async (shown, value, format) => {
  const cell = { value, format };
  const { bank, notes } = await imported([HEADER, row({ text: cell, option5: cell, explanation: cell, source: cell })]);
  const [{ text, options, explanation, sourceText }] = bank.questions;
  expect([text, options[4], explanation, sourceText].map(({ en }) => en)).toEqual(Array(4).fill(shown));
  expect(notes.filter(({ where }) => !where.startsWith('class'))).toEqual([]);
});

test.each([
  ['0.03%', 0.0003, 10],
  ['60,000', 60_000, 3],
  ['₩60,000', 60_000, 6],
  ['8:00', EIGHT_O_CLOCK, 20],
  ['8시 00분', EIGHT_O_CLOCK, 32],
  ['2026-01-02', SECOND_OF_JANUARY_2026, 14],
  ['2026년 01월 02일', SECOND_OF_JANUARY_2026, 31],
])('imports %s from %s in built-in format %i', async (shown, value, id) => {
  const request = await bookWith(value, '0');
  editPart(request, 'xl/styles.xml', /<xf numFmtId="\d+"/, `<xf numFmtId="${id}"`);
  expect(await firstOption(request)).toBe(shown);
});

test('a built-in format that the workbook spells out keeps that spelling', async () => {
  const request = await bookWith(5, '"$"0');
  editPart(request, 'xl/styles.xml', /numFmtId="\d+"/g, 'numFmtId="6"');
  expect(await firstOption(request)).toBe('$5');
});

test.each([
  ['1904-01-02', 'yyyy-mm-dd'],
  ['24:00', '[h]:mm'],
])('day 1 is %s in a workbook that counts from 1904', async (shown, format) => {
  const request = await bookWith(1, format);
  editPart(request, 'xl/workbook.xml', /<workbookPr[^>]*>/, '<workbookPr date1904="1"/>');
  expect(await firstOption(request)).toBe(shown);
});

test("imports a formula's saved result in its format", async () => {
  const request = await bookWith(0.0003, '0.00%');
  editPart(request, 'xl/worksheets/sheet1.xml', '<v>0.0003</v>', '<f>3/10000</f>$&');
  expect(await firstOption(request)).toBe('0.03%');
});

test('a number format changes neither an id nor a key', async () => {
  const cells = { id: { value: 1000, format: '#,##0' }, correct: { value: 2, format: '0.00' } };
  const [{ id, options }] = (await imported([HEADER, row(cells)])).bank.questions;
  expect([id, options[1].correct]).toEqual(['1000', true]);
});

test('the command writes the shown text, and names a class with no questions', async () => {
  const { workbook, out } = await bookWith(0.0003, '0.00%');
  const command = ['--import', 'tsx', 'scripts/content/import.ts', workbook, '--out', out];
  const { status, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  expect([status, stderr]).toEqual([0, expect.stringContaining('Note: class MOPED: has no questions')]);
  expect(readFileSync(join(out, 'questions/speed.yaml'), 'utf8')).toContain('en: 0.03%');
});
