import { dirname } from 'node:path';
import { LICENCE_CLASSES } from '../../../src/domain/bank';
import type { BankInfo } from '../../../src/domain/bank';
import { REAL_EXAM } from '../../../src/domain/scoring';
import { readBundledInfo } from '../bundle/manifest';
import { OWN_BANK } from '../places';
import { Refusal } from '../problems';
import type { Problem } from '../problems';
import { readSettings } from '../source/readBank';
import type { SourceBank, SourceQuestion } from '../source/types';
import { readImages } from './images';
import { languagesOf, missingLanguageNotes, questionOf, repeatProblems, rowsByQuestion } from './pairRows';
import { parseRow, rowProblems } from './parseRow';
import { readRows } from './readRows';
import { earlierImport, requireOutsideBank, writeBank } from './writeBank';

/** `data` is the folder of built files, whose bank the import follows. */
type ImportRequest = { workbook: string; out: string; data: string; replace?: boolean };

function bankNotes(questions: SourceQuestion[], bundled?: BankInfo): Problem[] {
  const notes = LICENCE_CLASSES.flatMap((licence) => {
    const count = questions.filter(({ classes }) => classes.includes(licence)).length;
    if (count >= REAL_EXAM.questionCount) return [];
    const cause =
      count === 0
        ? `has no questions, so a learner who chooses it gets no practice and no mock exam; add ${licence} to the classes column of the rows that apply`
        : `has only ${count} of the ${REAL_EXAM.questionCount} questions that a full mock exam needs`;
    return [{ where: `class ${licence}`, cause }];
  });
  const ownIds = new Set(bundled?.origin === 'model-written' ? bundled.cards.map(([id]) => id) : []);
  const reused = questions.filter(({ id }) => ownIds.has(id));
  if (reused.length > 0) {
    notes.push({
      where: 'column id',
      cause: `${reused.length} ids, such as ${reused[0].id}, are also in the bundled bank; if that was released, learners' records would pass to the new questions, so give these a prefix`,
    });
  }
  return notes;
}

/** Checks the whole workbook before it writes anything. `notes` are things that the owner should look at. */
export async function importWorkbook(request: ImportRequest): Promise<{ bank: SourceBank; notes: Problem[] }> {
  const { workbook, out, data, replace = false } = request;
  const earlier = earlierImport(out, replace);
  const own = readSettings(OWN_BANK);
  const topicIds = own.topics.map(({ id }) => id);
  const notes: Problem[] = [];
  const sheetRows = await readRows(workbook, notes);

  const badCells = sheetRows.map((row) => rowProblems(row, topicIds));
  const rows = sheetRows.filter((_, index) => badCells[index].length === 0).map((row) => parseRow(row, topicIds));
  const groups = rowsByQuestion(rows);
  const languages = languagesOf(rows);
  const images = await readImages(rows, dirname(workbook));
  const problems = [...badCells.flat(), ...groups.flatMap(repeatProblems), ...images.problems];
  if (problems.length > 0) throw new Refusal(problems);
  requireOutsideBank([workbook, ...images.paths], out);

  const bundled = readBundledInfo(data);
  const questions = groups.map((group) => questionOf(group, languages, images.files));
  const bank: SourceBank = {
    settings: {
      version: Math.max(own.version, bundled?.version ?? 0, earlier?.version ?? 0) + 1,
      origin: 'licensed',
      languages,
      topics: own.topics
        .filter(({ id }) => rows.some(({ topic }) => topic === id))
        .map(({ id, name }) => ({ id, name })),
    },
    questions,
    pictures: images.pictures,
  };
  writeBank(bank, out);
  return {
    bank,
    notes: [
      ...notes,
      ...groups.flatMap((group) => missingLanguageNotes(group, languages)),
      ...bankNotes(questions, bundled),
    ],
  };
}
