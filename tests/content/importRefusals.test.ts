import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, renameSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { importWorkbook } from '../../scripts/content/workbook/importWorkbook';
import { requireRowCount } from '../../scripts/content/workbook/limits';
import { bookOf, drawing, editPart, HEADER, imported, madeUpBank, question, row, write } from './support';

async function expectRefusal(request, message) {
  await expect(importWorkbook(request)).rejects.toThrow(message);
  expect(existsSync(request.out)).toBe(false);
}

test.each([
  [{ id: null }, 'id: is empty'],
  [{ id: 'a/b' }, 'id: "a/b" must be up to 40 letters'],
  [{ id: 'l1' }, 'id: l1 already has its en row in row 3'],
  [{ classes: 'C1, C3' }, 'classes: "C3" is not one of MOPED, C2, C1, LARGE_SPECIAL'],
  [{ classes: ',' }, 'classes: needs one of MOPED'],
  [{ topic: 'weather' }, 'topic: "weather" is not one of signs'],
  [{ language: 'fr' }, 'language: "fr" is not one of ko, en'],
  [{ option3: ' ' }, 'option3: is empty'],
  [{ correct: { value: new Date(2026, 0, 2), format: 'm/d' } }, 'correct: holds a date'],
  [{ correct: { value: 1.3, format: '0' } }, 'correct: "1.3" must be one or two option numbers'],
  [{ option1: { value: 30, format: '0 km/h' } }, 'option1: has the number format 0 km/h, which cannot be read'],
  [{ correct: 5 }, 'correct: there is no option 5'],
  [{ correct: 0 }, 'correct: there is no option 0'],
  [{ correct: 1.3 }, 'correct: "1.3" must be one or two option numbers'],
  [{ correct: '1, 2, 3' }, 'correct: "1, 2, 3" must be one or two'],
  [{ correct: '2, 2' }, 'correct: names option 2 twice'],
  [{ id: 'L1', language: 'ko', correct: 3 }, 'correct: L1 has "3" here but "2" in row 3'],
  [{ id: 'L1', language: 'ko', classes: 'C1' }, 'classes: L1 has "C1" here but "C2, C1" in row 3'],
  [{ id: 'L1', language: 'ko', option5: '다섯째' }, 'option5: L1 has "5 options" here'],
  [{ image: 'lost.png' }, 'image: "lost.png" cannot be used: there is no such file'],
  [{ image: 'book.xlsx' }, 'image: "book.xlsx" cannot be used'],
])('names the row, column and cause for %j', async (changes, message) => {
  await expectRefusal(
    await bookOf([['Title'], HEADER, row(), [], row({ id: 'L2', ...changes })]),
    `row 5, column ${message}`,
  );
});

test.each([
  ['holds the error #REF!', '<c r="J2" t="e"><v>#REF!</v></c>'],
  ['holds a formula with no saved result', '<c r="J2"><f>1+1</f></c>'],
])('refuses an optional cell that %s', async (cause, cell) => {
  const request = await bookOf([HEADER, row({ option5: 5 })]);
  editPart(request, 'xl/worksheets/sheet1.xml', /<c r="J2".*?<\/c>/, cell);
  await expectRefusal(request, `row 2, column option5: ${cause}`);
});

test('names every bad row at once', async () => {
  await expect(imported([HEADER, row({ text: null }), row({ id: 'L2', correct: 9 })])).rejects.toThrow(
    /^row 2.*\nrow 3.*$/,
  );
});

test("refuses a cut-off image, and one outside the workbook's folder", async () => {
  const png = await sharp(Buffer.from(drawing())).png().toBuffer();
  const request = await bookOf([HEADER, row({ image: 'cut.png' }), row({ id: 'L2', image: '../above.png' })], {
    'cut.png': png.subarray(0, png.length / 2),
    '../above.png': png,
  });
  await expectRefusal(request, /"cut.png" cannot be used[^]*"..\/above.png" cannot be used/);
});

test.each([
  ['row 1: the header has no column correct', [HEADER.filter((name) => name !== 'correct'), row()]],
  ['row 1: the header has the column text twice', [[...HEADER, 'Text'], row()]],
  ['book.xlsx: has no questions', [HEADER]],
])('refuses with "%s"', async (message, rows) => {
  await expectRefusal(await bookOf(rows), message);
});

test('refuses what is no workbook, or too large, before parsing it', async () => {
  const request = await bookOf([HEADER]);
  await expectRefusal({ ...request, workbook: `${request.workbook}x` }, 'there is no such file');
  write(request.workbook, HEADER.join(','));
  await expectRefusal(request, 'save it as an .xlsx workbook');
  truncateSync(request.workbook, 20 * 2 ** 20 + 1);
  await expectRefusal(request, 'is over the limit of 20 MB');
  write(
    request.workbook,
    zipSync({ 'xl/worksheets/sheet1.xml': strToU8('<row><c><v>1</v></c></row>'.repeat(30_000)) }),
  );
  await expectRefusal(request, 'is over the limit of 20,000 rows');
});

test('the row limit is exact', async () => {
  expect(() => requireRowCount('book.xlsx', 20_000)).not.toThrow();
  await expectRefusal(
    await bookOf([HEADER, ...Array.from({ length: 20_001 }, (_, id) => [id])]),
    'limit of 20,000 rows',
  );
});

describe('files already in the folder', () => {
  test('an earlier import goes only with --replace, which raises the version and keeps other files', async () => {
    const first = await bookOf([HEADER, row()], { 'out/licence.txt': 'Keep me' });
    const { version } = (await importWorkbook(first)).bank.settings;
    const second = { ...(await bookOf([HEADER, row({ topic: 'signs' })])), out: first.out };
    const broken = { ...(await bookOf([HEADER, row({ correct: 9 })])), out: first.out };

    await expect(importWorkbook(second)).rejects.toThrow('add --replace');
    await expect(importWorkbook({ ...broken, replace: true })).rejects.toThrow('there is no option 9');
    expect(readdirSync(join(first.out, 'questions'))).toEqual(['speed.yaml']);

    expect((await importWorkbook({ ...second, replace: true })).bank.settings.version).toBe(version + 1);
    expect(readdirSync(join(first.out, 'questions'))).toEqual(['signs.yaml']);
    expect(readdirSync(first.out)).toEqual(['bank.yaml', 'licence.txt', 'pictures', 'questions']);
  });

  test('our own bank, stray pictures and the workbook itself are never replaced', async () => {
    const request = { ...(await bookOf([HEADER, row()], { 'mine/pictures/a.png': 'Mine' })), replace: true };
    const mine = join(request.out, '../mine');
    await expect(importWorkbook({ ...request, out: madeUpBank([question()]).bank })).rejects.toThrow(
      'which no import wrote',
    );
    await expect(importWorkbook({ ...request, out: mine })).rejects.toThrow('already holds pictures');
    expect(readFileSync(join(mine, 'pictures/a.png'), 'utf8')).toBe('Mine');

    await importWorkbook(request);
    const workbook = join(request.out, 'pictures/book.xlsx');
    renameSync(request.workbook, workbook);
    await expect(importWorkbook({ ...request, workbook })).rejects.toThrow('lies in a folder that the import replaces');
  });
});

test('the command prints the cause alone and fails', async () => {
  const { workbook, out } = await bookOf([HEADER, row({ text: null })]);
  const command = ['--import', 'tsx', 'scripts/content/import.ts', workbook, '--out', out];
  expect(spawnSync(process.execPath, command, { encoding: 'utf8' })).toMatchObject({
    status: 1,
    stderr: 'row 2, column text: is empty\n',
  });
});
