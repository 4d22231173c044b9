import type { BankInfo, Language, LicenceClass } from '../../../src/domain/bank';

export type Wording = Partial<Record<Language, string>>;

export type BankSettings = {
  version: number;
  origin: BankInfo['origin'];
  lawDate?: string;
  languages: Language[];
  topics: { id: string; name: Record<Language, string>; minimum?: number; pictured?: boolean }[];
};

/** An entry of a topic file. Our own questions cite with `source`; imported ones keep free text in `sourceText`. */
export type QuestionEntry = {
  id: string;
  classes: LicenceClass[];
  source?: string[];
  sourceText?: Wording;
  picture?: { file: string; alt?: Wording };
  text: Wording;
  options: (Wording & { correct?: boolean })[];
  explanation?: Wording;
  recheck?: boolean;
};

export type SourceQuestion = QuestionEntry & { topicId: string };

/** `pictures` holds each picture's bytes by its name in the sources. */
export type SourceBank = { settings: BankSettings; questions: SourceQuestion[]; pictures: Map<string, Buffer> };

export function keyOf(question: QuestionEntry): number[] {
  return question.options.flatMap((option, index) => (option.correct ? [index] : []));
}
