import { readFileSync } from 'node:fs';
import type { Problem } from '../problems';
import { placeOf } from '../source/readBank';
import type { SourceQuestion } from '../source/types';
import { shortPath } from '../source/yamlFile';

const AMENDED_SOURCE = 'rule annex 28';
const HEADING = 'Questions to recheck';

function listedIds(docs: string): string[] {
  const sections = readFileSync(docs, 'utf8').split(/^#+ /m);
  return sections.find((section) => section.startsWith(HEADING))?.match(/\bQ\d{4}\b/g) ?? [];
}

export function recheckProblems(questions: SourceQuestion[], docs: string): Problem[] {
  const listed = listedIds(docs);
  const marked = questions.filter(({ recheck }) => recheck);
  const list = `"${HEADING}" in ${shortPath(docs)}`;
  return [
    ...questions
      .filter(({ source, recheck }) => source?.includes(AMENDED_SOURCE) && !recheck)
      .map((question) => ({ where: placeOf(question), cause: `cites ${AMENDED_SOURCE}, so it needs recheck: true` })),
    ...marked
      .filter(({ id }) => !listed.includes(id))
      .map((question) => ({ where: placeOf(question), cause: `has recheck: true but is not under ${list}` })),
    ...listed
      .filter((id) => !marked.some((question) => question.id === id))
      .map((id) => ({ where: id, cause: `is under ${list} but has no recheck: true` })),
  ];
}
