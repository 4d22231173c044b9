import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { stringify } from 'yaml';
import { groupBy } from '../../../src/domain/collections';
import { refuse } from '../problems';
import { readSettings } from '../source/readBank';
import type { BankSettings, SourceBank } from '../source/types';
import { shortPath } from '../source/yamlFile';

const ENTRIES = ['bank.yaml', 'questions', 'pictures'];

// Quoting all that YAML 1.1 would misread keeps "yes" and "1:30" text for any other tool too.
const YAML_STYLE = { lineWidth: 0, compat: 'yaml-1.1', aliasDuplicateObjects: false } as const;

/** The settings of the earlier import that `out` holds, if any. Refuses a folder where other work would be lost. */
export function earlierImport(out: string, replace: boolean): BankSettings | undefined {
  if (statSync(out, { throwIfNoEntry: false })?.isFile()) refuse(shortPath(out), 'is a file, not a folder');
  const held = ENTRIES.filter((entry) => existsSync(join(out, entry)));
  if (held.length === 0) return undefined;
  const settings = held.includes('bank.yaml') ? readSettings(out) : undefined;
  if (settings?.origin !== 'licensed') {
    refuse(shortPath(out), `already holds ${held.join(', ')}, which no import wrote; choose another folder`);
  }
  if (!replace) refuse(shortPath(out), 'holds an earlier import; add --replace to overwrite it');
  return settings;
}

export function requireOutsideBank(inputs: string[], out: string): void {
  const inside = inputs.find((path) => ENTRIES.some((entry) => resolve(path).startsWith(resolve(out, entry) + sep)));
  if (inside) refuse(shortPath(inside), 'lies in a folder that the import replaces; move it elsewhere');
}

/** Writes beside the earlier import and then swaps, so that a full disk leaves that one whole. */
export function writeBank({ settings, questions, pictures }: SourceBank, out: string): void {
  mkdirSync(out, { recursive: true });
  const staging = mkdtempSync(join(out, '.import-'));
  try {
    mkdirSync(join(staging, 'questions'));
    mkdirSync(join(staging, 'pictures'));
    writeFileSync(join(staging, 'bank.yaml'), stringify(settings, YAML_STYLE));
    for (const [topicId, group] of groupBy(questions, (question) => question.topicId)) {
      const entries = group.map((question) => ({ ...question, topicId: undefined }));
      writeFileSync(join(staging, 'questions', `${topicId}.yaml`), stringify(entries, YAML_STYLE));
    }
    for (const [name, bytes] of pictures) writeFileSync(join(staging, 'pictures', name), bytes);
    for (const entry of ENTRIES) {
      rmSync(join(out, entry), { recursive: true, force: true });
      renameSync(join(staging, entry), join(out, entry));
    }
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}
