import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { REAL_EXAM } from '../../src/domain/scoring';
import { answersByLearner } from './answerFile';
import { measuresOf, type Measures } from './measures';
import { stabilityOf } from './resampling';
import { trialsOf } from './trials';

const USAGE = 'Usage: npm run -s forecast:eval -- FILE --pass 28 [--resample]';
const PAPER = REAL_EXAM.questionCount;

function bytesOf(path: string): Uint8Array {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new Error(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

export function evaluate(args: string[]): Measures {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { pass: { type: 'string' }, resample: { type: 'boolean' } },
  });
  if (positionals.length !== 1 || values.pass === undefined) throw new Error(USAGE);
  const rightToPass = Number(values.pass);
  if (!/^\d+$/.test(values.pass) || rightToPass < 1 || rightToPass > PAPER) {
    throw new Error(`--pass must be a whole number of right answers from 1 to ${PAPER}, not "${values.pass}".`);
  }

  const learners = answersByLearner(bytesOf(positionals[0]))
    .map((answers) => trialsOf(answers, rightToPass))
    .filter((trials) => trials.length > 0);
  if (learners.length === 0) throw new Error(`No learner has the ${2 * PAPER} answers that one forecast needs.`);
  return { ...measuresOf(learners.flat()), ...(values.resample && stabilityOf(learners)) };
}
