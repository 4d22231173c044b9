import { LANGUAGES, LICENCE_CLASSES } from '../../../src/domain/bank';
import type { Language, LicenceClass } from '../../../src/domain/bank';
import type { Problem } from '../problems';
import { LICENSED_ID, LICENSED_ID_RULE } from '../source/schemas';
import { codeOf, folded, itemsOf, textOf } from './cells';
import { COLUMNS, REQUIRED_COLUMNS } from './readRows';
import type { Column, SheetRow } from './readRows';

const OPTION_COLUMNS = ['option1', 'option2', 'option3', 'option4', 'option5'] as const;
const CODE_COLUMNS: Column[] = ['id', 'correct'];

/** A question in one language. `correct` counts from one, as in the workbook. */
export type QuestionRow = {
  place: string;
  id: string;
  classes: LicenceClass[];
  topic: string;
  language: Language;
  text: string;
  options: string[];
  correct: number[];
  explanation: string;
  image: string;
  source: string;
};

export function cellProblem({ place }: { place: string }, column: Column, cause: string): Problem {
  return { where: `${place}, column ${column}`, cause };
}

function named<T extends string>(choices: readonly T[], text: string): T | undefined {
  return choices.find((choice) => folded(choice) === folded(text));
}

function choiceFault(choices: readonly string[], texts: string[]): string | undefined {
  if (texts.length === 0) return `needs one of ${choices.join(', ')}`;
  const unknown = texts.find((text) => !named(choices, text));
  return unknown && `"${unknown}" is not one of ${choices.join(', ')}`;
}

function keyFault(text: string, optionCount: number): string | undefined {
  const items = itemsOf(text);
  if (![1, 2].includes(items.length) || !items.every((item) => /^\d+$/.test(item))) {
    return `"${text}" must be one or two option numbers, such as "2" or "1, 3"`;
  }
  const key = items.map(Number);
  const outside = key.find((option) => option < 1 || option > optionCount);
  if (outside !== undefined) return `there is no option ${outside}; this row has options 1 to ${optionCount}`;
  return key[0] === key[1] ? `names option ${key[0]} twice` : undefined;
}

function textIn({ cells }: SheetRow, column: Column): string {
  return CODE_COLUMNS.includes(column) ? codeOf(cells[column]) : textOf(cells[column]);
}

function optionsOf({ cells }: SheetRow): string[] {
  return OPTION_COLUMNS.map((column) => textOf(cells[column])).filter((option, index) => index < 4 || option);
}

function faultIn(row: SheetRow, column: Column, topicIds: string[]): string | undefined {
  const cell = row.cells[column];
  if (cell?.fault) return cell.fault;
  if (cell?.isDate && CODE_COLUMNS.includes(column)) return 'holds a date; format the cell as text and type it again';
  const text = textIn(row, column);
  if (text === '') return named(REQUIRED_COLUMNS, column) && 'is empty';
  switch (column) {
    case 'id':
      return LICENSED_ID.test(text.normalize('NFKC')) ? undefined : `"${text}" ${LICENSED_ID_RULE}`;
    case 'classes':
      return choiceFault(LICENCE_CLASSES, itemsOf(text));
    case 'topic':
      return choiceFault(topicIds, [text]);
    case 'language':
      return choiceFault(LANGUAGES, [text]);
    case 'correct':
      return keyFault(text, optionsOf(row).length);
    default:
      return undefined;
  }
}

export function rowProblems(row: SheetRow, topicIds: string[]): Problem[] {
  return COLUMNS.flatMap((column) => {
    const cause = faultIn(row, column, topicIds);
    return cause ? [cellProblem(row, column, cause)] : [];
  });
}

/** For a row that has no `rowProblems`. */
export function parseRow(row: SheetRow, topicIds: string[]): QuestionRow {
  const read = (column: Column): string => textIn(row, column);
  return {
    place: row.place,
    id: read('id').normalize('NFKC'),
    classes: LICENCE_CLASSES.filter((licence) => named(itemsOf(read('classes')), licence)),
    topic: named(topicIds, read('topic'))!,
    language: named(LANGUAGES, read('language'))!,
    text: read('text'),
    options: optionsOf(row),
    correct: itemsOf(read('correct')).map(Number).sort(),
    explanation: read('explanation'),
    image: read('image'),
    source: read('source'),
  };
}
