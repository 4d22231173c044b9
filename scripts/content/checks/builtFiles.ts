import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { orphanAssets, staleFiles } from '../bundle/pictures';
import { textFiles } from '../bundle/textFiles';
import type { Problem } from '../problems';
import { placeOf } from '../source/readBank';
import type { SourceGuide } from '../source/readGuide';
import type { SourceBank } from '../source/types';
import { shortPath } from '../source/yamlFile';

const REBUILD = 'run npm run content:build';
const MOST_IDS_NAMED = 5;

function linesOf(text: string): string[] {
  return text.split(/,?\r?\n/);
}

function changedIds(built: string, expected: string): string[] {
  const [builtLines, expectedLines] = [built, expected].map((text) => new Set(linesOf(text)));
  const changed = [...expectedLines, ...builtLines].filter((line) => builtLines.has(line) !== expectedLines.has(line));
  return [...new Set(changed.flatMap((line) => /^\{"id":"([^"]+)"/.exec(line)?.[1] ?? []))];
}

function textFileFault(path: string, expected: string): string | undefined {
  if (!existsSync(path)) return 'is missing';
  const built = readFileSync(path, 'utf8').replaceAll('\r\n', '\n');
  if (built === expected) return undefined;
  const ids = changedIds(built, expected);
  const more = ids.length > MOST_IDS_NAMED ? ` and ${ids.length - MOST_IDS_NAMED} more` : '';
  return `differs from its sources${ids.length > 0 ? ` at ${ids.slice(0, MOST_IDS_NAMED).join(', ')}${more}` : ''}`;
}

export function builtFileProblems(bank: SourceBank, guide: SourceGuide, data: string): Problem[] {
  const stale = new Set(staleFiles(bank, data));
  return [
    ...[...textFiles(bank, guide)].flatMap(([file, expected]) => {
      const fault = textFileFault(join(data, file), expected);
      return fault ? [{ where: shortPath(join(data, file)), cause: `${fault}; ${REBUILD}` }] : [];
    }),
    ...bank.questions
      .filter(({ picture }) => picture && stale.has(picture.file))
      .map((question) => ({
        where: placeOf(question),
        cause: `the built picture does not match ${question.picture?.file}; ${REBUILD}`,
      })),
    ...orphanAssets(bank, data).map((asset) => ({
      where: shortPath(join(data, 'pictures', asset)),
      cause: `no question shows it; ${REBUILD}`,
    })),
  ];
}
