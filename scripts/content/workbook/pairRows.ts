import { LANGUAGES } from '../../../src/domain/bank';
import type { Language } from '../../../src/domain/bank';
import { groupBy } from '../../../src/domain/collections';
import type { Problem } from '../problems';
import type { SourceQuestion, Wording } from '../source/types';
import { folded } from './cells';
import { cellProblem } from './parseRow';
import type { QuestionRow } from './parseRow';
import type { Column } from './readRows';

const SHARED: [Column, (row: QuestionRow) => string][] = [
  ['topic', ({ topic }) => topic],
  ['classes', ({ classes }) => classes.join(', ')],
  ['correct', ({ correct }) => correct.join(', ')],
  ['option5', ({ options }) => `${options.length} options`],
];

export function languagesOf(rows: QuestionRow[]): Language[] {
  return LANGUAGES.filter((language) => rows.some((row) => row.language === language));
}

/** The rows of each question, in the workbook's order. */
export function rowsByQuestion(rows: QuestionRow[]): QuestionRow[][] {
  return [...groupBy(rows, ({ id }) => folded(id)).values()];
}

function disagreements(first: QuestionRow, row: QuestionRow): Problem[] {
  const compared: typeof SHARED = first.image && row.image ? [...SHARED, ['image', ({ image }) => image]] : SHARED;
  return compared
    .filter(([, show]) => folded(show(row)) !== folded(show(first)))
    .map(([column, show]) =>
      cellProblem(row, column, `${row.id} has "${show(row)}" here but "${show(first)}" in ${first.place}`),
    );
}

export function repeatProblems(rows: QuestionRow[]): Problem[] {
  return rows.slice(1).flatMap((row) => {
    const twin = rows.find(({ language }) => language === row.language)!;
    if (twin === row) return disagreements(rows[0], row);
    return [cellProblem(row, 'id', `${row.id} already has its ${row.language} row in ${twin.place}`)];
  });
}

export function missingLanguageNotes(rows: QuestionRow[], languages: Language[]): Problem[] {
  return languages
    .filter((language) => !languagesOf(rows).includes(language))
    .map((language) =>
      cellProblem(
        rows[0],
        'language',
        `${rows[0].id} has no ${language} row, so it will show in ${rows[0].language} alone`,
      ),
    );
}

/** The first row stands in for a language of the bank that the question lacks. */
export function questionOf(
  rows: QuestionRow[],
  languages: Language[],
  pictureFiles: Map<string, string>,
): SourceQuestion {
  const [{ id, topic, classes, options, correct }] = rows;
  const ordered = languages.map(
    (language) => rows.find((row) => row.language === language) ?? { ...rows[0], language },
  );
  const wordingOf = (pick: (row: QuestionRow) => string): Wording | undefined => {
    const entries = ordered.filter(pick).map((row) => [row.language, pick(row)]);
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
  };
  const file = rows.map(({ image }) => pictureFiles.get(image)).find(Boolean);
  return {
    id,
    topicId: topic,
    classes,
    sourceText: wordingOf((row) => row.source),
    picture: file ? { file } : undefined,
    text: wordingOf((row) => row.text)!,
    options: options.map((_, index) => ({
      ...wordingOf((row) => row.options[index]),
      correct: correct.includes(index + 1) || undefined,
    })),
    explanation: wordingOf((row) => row.explanation),
  };
}
