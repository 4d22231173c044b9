import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { array } from 'yup';
import { Refusal, refuse } from '../problems';
import type { Problem } from '../problems';
import { shapeProblems } from './fields';
import { androidName, filesIn, readPictures } from './pictureFiles';
import { questionSchema, settingsSchema } from './schemas';
import type { BankSettings, QuestionEntry, SourceBank, SourceQuestion } from './types';
import { readYaml, shortPath } from './yamlFile';

const topicFileSchema = array().typeError('must be a list of questions').required('is empty');

export function readSettings(folder: string): BankSettings {
  const path = join(folder, 'bank.yaml');
  if (!existsSync(path)) refuse(shortPath(folder), 'has no bank.yaml; name the folder of a bank with --from');
  const settings = readYaml<BankSettings>(path, settingsSchema);
  const ids = settings.topics.map(({ id }) => id);
  const repeated = ids.find((id, index) => ids.indexOf(id) !== index);
  if (repeated) refuse(shortPath(path), `lists the topic ${repeated} twice`);
  return settings;
}

function readEntries(path: string, problems: Problem[]): unknown[] {
  try {
    return existsSync(path) ? readYaml<unknown[]>(path, topicFileSchema) : [];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    problems.push(...error.problems);
    return [];
  }
}

function readQuestions(folder: string, settings: BankSettings, problems: Problem[]): SourceQuestion[] {
  const schema = questionSchema(settings);
  for (const name of filesIn(folder)) {
    if (settings.topics.some(({ id }) => name === `${id}.yaml`)) continue;
    problems.push({ where: shortPath(join(folder, name)), cause: 'is not named after a topic in bank.yaml' });
  }
  return settings.topics.flatMap(({ id: topicId }) =>
    readEntries(join(folder, `${topicId}.yaml`), problems).flatMap((entry, index) => {
      const question = { ...(entry as QuestionEntry), topicId };
      const found = shapeProblems(schema, entry, placeOf({ topicId, id: question.id ?? `entry ${index + 1}` }));
      problems.push(...found);
      return found.length > 0 ? [] : [question];
    }),
  );
}

export function placeOf({ id, topicId }: Pick<SourceQuestion, 'id' | 'topicId'>): string {
  return `${id} (${topicId}.yaml)`;
}

/** The bank holds the questions that are whole; `problems` says why each other one is left out. */
export function readBank(folder: string): { bank: SourceBank; problems: Problem[] } {
  const settings = readSettings(folder);
  const pictures = readPictures(folder);
  const problems: Problem[] = [];
  const byId = new Map<string, SourceQuestion>();
  const fileByAndroidName = new Map<string, string>();

  function faultOf({ id, picture }: SourceQuestion): string | undefined {
    const first = byId.get(id);
    if (first) return `the id is already used in ${first.topicId}.yaml`;
    if (!picture) return undefined;
    if (!pictures.has(picture.file)) return `picture ${picture.file} is in neither pictures/ nor diagrams/`;
    const twin = fileByAndroidName.get(androidName(picture.file)) ?? picture.file;
    fileByAndroidName.set(androidName(picture.file), twin);
    return twin === picture.file ? undefined : `picture ${picture.file} gets the same name on Android as ${twin}`;
  }

  for (const question of readQuestions(join(folder, 'questions'), settings, problems)) {
    const cause = faultOf(question);
    if (cause) problems.push({ where: placeOf(question), cause });
    else byId.set(question.id, question);
  }
  if (byId.size === 0) problems.push({ where: shortPath(folder), cause: 'has no questions' });
  return { bank: { settings, questions: [...byId.values()], pictures }, problems };
}
