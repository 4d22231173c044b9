import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import type { Places } from '../places';
import { messageOf, Refusal, refuse } from '../problems';
import type { Problem } from '../problems';
import { assetName, filesIn } from '../source/pictureFiles';
import { placeOf, readBank } from '../source/readBank';
import { readGuide } from '../source/readGuide';
import type { BankSettings, SourceBank } from '../source/types';
import { MANIFEST_FILE, readBundledInfo } from './manifest';
import type { Manifest } from './manifest';
import { orphanAssets, shownFiles, staleFiles, stampOf } from './pictures';
import { renderPicture } from './render';
import { textFiles } from './textFiles';

type BuildReport = { questions: number; pictures: number; rendered: number; skipped: Problem[] };

function requireNoOlder({ version, origin }: BankSettings, data: string): void {
  const bundled = readBundledInfo(data);
  if (!bundled) return;
  const least = bundled.version + (bundled.origin === origin ? 0 : 1);
  if (version < least)
    refuse('bank.yaml', `version must be ${least} or more, as the bundled bank is at ${bundled.version}`);
}

/** The build removes pictures that no question shows, which must never reach a folder of someone's own. */
function requireBuiltFolder(pictures: string): void {
  const names = filesIn(pictures);
  if (names.length > 0 && !names.includes('index.ts')) refuse(pictures, 'holds files that no build wrote');
}

async function renderStale(bank: SourceBank, data: string, problems: Problem[]): Promise<Map<string, Buffer>> {
  const rendered = new Map<string, Buffer>();
  const jobs = staleFiles(bank, data).map(async (file) => {
    try {
      rendered.set(file, await renderPicture(file, bank.pictures.get(file)!));
    } catch (error) {
      const cause = `picture ${file} cannot be drawn: ${messageOf(error)}`;
      const showing = bank.questions.filter(({ picture }) => picture?.file === file);
      problems.push(...showing.map((question) => ({ where: placeOf(question), cause })));
    }
  });
  await Promise.all(jobs);
  return rendered;
}

function manifestOf(bank: SourceBank, places: Places): Manifest {
  const stamps = shownFiles(bank).map((file) => {
    const asset = assetName(file);
    return [asset, stampOf(bank, file, readFileSync(join(places.data, 'pictures', asset)))];
  });
  return { bank: relative(places.data, places.bank).replaceAll(sep, '/'), pictures: Object.fromEntries(stamps) };
}

/** Writes nothing if a question is broken, unless `skipBroken` says to bundle the rest. */
export async function buildContent(places: Places, skipBroken = false): Promise<BuildReport> {
  const { bank: read, problems } = readBank(places.bank);
  const pictures = join(places.data, 'pictures');
  requireBuiltFolder(pictures);
  requireNoOlder(read.settings, places.data);
  const rendered = await renderStale(read, places.data, problems);
  if (problems.length > 0 && !skipBroken) throw new Refusal(problems);

  const undrawn = staleFiles(read, places.data).filter((file) => !rendered.has(file));
  const questions = read.questions.filter(({ picture }) => !picture || !undrawn.includes(picture.file));
  const bank = { ...read, questions };
  const files = textFiles(bank, readGuide(places.guide));

  mkdirSync(pictures, { recursive: true });
  mkdirSync(join(places.data, 'json'), { recursive: true });
  for (const [path, text] of files) writeFileSync(join(places.data, path), text);
  for (const [file, bytes] of rendered) writeFileSync(join(pictures, assetName(file)), bytes);
  for (const asset of orphanAssets(bank, places.data)) rmSync(join(pictures, asset));
  writeFileSync(join(places.data, MANIFEST_FILE), `${JSON.stringify(manifestOf(bank, places), null, 2)}\n`);
  return { questions: questions.length, pictures: shownFiles(bank).length, rendered: rendered.size, skipped: problems };
}
