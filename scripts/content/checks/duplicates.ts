import { LANGUAGES } from '../../../src/domain/bank';
import type { Language } from '../../../src/domain/bank';
import { groupBy, range } from '../../../src/domain/collections';
import type { Problem } from '../problems';
import { placeOf } from '../source/readBank';
import type { SourceQuestion } from '../source/types';

const MOST_ALIKE = 0.7;

// A Korean syllable carries about as much as two English letters.
const RUN_LENGTH: Record<Language, number> = { ko: 2, en: 4 };

/** Wrong options are left out: changing them does not make a new question. */
function runsOf({ text, options }: SourceQuestion, language: Language): Set<string> {
  const length = RUN_LENGTH[language];
  const parts = [text, ...options.filter(({ correct }) => correct)];
  return new Set(
    parts.flatMap((part) => {
      const letters = part[language]!.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
      return range(0, Math.max(0, letters.length - length)).map((start) => letters.slice(start, start + length));
    }),
  );
}

type Pair = { earlier: SourceQuestion; later: SourceQuestion; likeness: number; language: Language };

/** Likeness is the Jaccard index of two questions' letter runs, counted through an index of who holds each run. */
function alikePairs(questions: SourceQuestion[], language: Language): Pair[] {
  const runs = questions.map((question) => runsOf(question, language));
  const holders = new Map<string, number[]>();
  return questions.flatMap((later, index) => {
    const shared = new Array<number>(index).fill(0);
    for (const run of runs[index]) {
      const others = holders.get(run) ?? [];
      for (const other of others) shared[other] += 1;
      others.push(index);
      holders.set(run, others);
    }
    return shared.flatMap((count, other) => {
      const likeness = count / (runs[index].size + runs[other].size - count);
      return likeness > MOST_ALIKE ? [{ earlier: questions[other], later, likeness, language }] : [];
    });
  });
}

/** The same words about another picture ask another question, so only questions that show the same are compared. */
export function duplicateProblems(questions: SourceQuestion[]): Problem[] {
  const pairs = [...groupBy(questions, ({ picture }) => picture?.file).values()].flatMap((group) =>
    LANGUAGES.flatMap((language) => alikePairs(group, language)),
  );
  return [...groupBy(pairs, ({ earlier, later }) => `${earlier.id} ${later.id}`).values()].map(
    ([{ earlier, later, likeness, language }]) => ({
      where: placeOf(later),
      cause: `nearly repeats ${earlier.id}: question and answer are ${Math.round(100 * likeness)}% alike in ${language}`,
    }),
  );
}
