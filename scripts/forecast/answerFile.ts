export type Answer = { question: string; isCorrect: boolean };

const COLUMNS = ['learner', 'question', 'correct'];

/** Spreadsheets save "Unicode text" as UTF-16. The decoder drops a byte order mark. */
function decoded(bytes: Uint8Array): string {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const isBigEndian = bytes[0] === 0xfe && bytes[1] === 0xff;
  return new TextDecoder(isLittleEndian ? 'utf-16le' : isBigEndian ? 'utf-16be' : 'utf-8').decode(bytes);
}

function cellsOf(line: string): string[] {
  return line.split('\t').map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

/** Each learner's answers in the order given. Columns are found by name, and others are ignored. */
export function answersByLearner(bytes: Uint8Array): Answer[][] {
  const [header, ...rows] = decoded(bytes)
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({ lineNumber: index + 1, cells: cellsOf(line) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  if (!header) throw new Error('The file is empty.');

  const positions = COLUMNS.map((name) => header.cells.findIndex((cell) => cell.toLowerCase() === name));
  if (positions.includes(-1)) {
    throw new Error(`Line ${header.lineNumber}: expected a tab-separated header with ${COLUMNS.join(', ')}.`);
  }

  const learners = new Map<string, Answer[]>();
  for (const { lineNumber, cells } of rows) {
    const values = positions.map((position) => cells[position] ?? '');
    if (values.includes('')) throw new Error(`Line ${lineNumber}: "${COLUMNS[values.indexOf('')]}" is missing.`);
    const [learner, question, correct] = values;
    if (correct !== '0' && correct !== '1') {
      throw new Error(`Line ${lineNumber}: "correct" must be 1 or 0, not "${correct}".`);
    }
    const answers = learners.get(learner) ?? [];
    answers.push({ question, isCorrect: correct === '1' });
    learners.set(learner, answers);
  }
  return [...learners.values()];
}
