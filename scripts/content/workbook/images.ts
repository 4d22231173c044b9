import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, parse } from 'node:path';
import sharp from 'sharp';
import { groupBy } from '../../../src/domain/collections';
import { renderPicture } from '../bundle/render';
import { messageOf } from '../problems';
import type { Problem } from '../problems';
import { androidName } from '../source/pictureFiles';
import { folded } from './cells';
import { cellProblem } from './parseRow';
import type { QuestionRow } from './parseRow';

const EXTENSIONS: Record<string, string | undefined> = { png: 'png', jpeg: 'jpg', svg: 'svg' };

/** `files` maps an image cell to its name in `pictures`; `paths` are the files that were read. */
type Images = { files: Map<string, string>; pictures: Map<string, Buffer>; paths: string[]; problems: Problem[] };

/** Walks down by listing each folder, which forgives letter case and cannot climb out through "..". */
function findImage(folder: string, written: string): string {
  const steps = written.split(/[\\/]/).filter((step) => step !== '.');
  return steps.reduce((path, step) => {
    const names = statSync(path).isDirectory() ? readdirSync(path) : [];
    const name = names.includes(step) ? step : names.find((other) => folded(other) === folded(step));
    if (!name) throw new Error("there is no such file in the workbook's folder or below it");
    return join(path, name);
  }, folder);
}

/** Keeps a name that every platform can bundle; any other, such as a Korean one, is named after its bytes. */
function pictureName(path: string, extension: string, bytes: Buffer, pictures: Map<string, Buffer>): string {
  const stem = parse(path).name.toLowerCase();
  const own = `${stem}.${extension}`;
  const isFree = ![...pictures.keys()].some((name) => androidName(name) === androidName(own));
  if (/^[a-z0-9][a-z0-9_-]*$/.test(stem) && (isFree || pictures.get(own)?.equals(bytes))) return own;
  return `picture-${createHash('sha256').update(bytes).digest('hex').slice(0, 12)}.${extension}`;
}

async function readImage(folder: string, written: string): Promise<{ path: string; bytes: Buffer; extension: string }> {
  const path = findImage(folder, written);
  const original = readFileSync(path);
  const kept = EXTENSIONS[(await sharp(original).metadata()).format];
  // Any other kind of picture, such as WebP or GIF, becomes a PNG.
  const extension = kept ?? 'png';
  const bytes = kept ? original : await sharp(original).autoOrient().png().toBuffer();
  // A cut-off file has a good header, so only drawing it shows that the build will manage.
  await renderPicture(`image.${extension}`, bytes);
  return { path, bytes, extension };
}

export async function readImages(rows: QuestionRow[], folder: string): Promise<Images> {
  const images: Images = { files: new Map(), pictures: new Map(), paths: [], problems: [] };
  const rowsByImage = [
    ...groupBy(
      rows.filter(({ image }) => image),
      ({ image }) => image,
    ),
  ];
  const results = await Promise.allSettled(rowsByImage.map(([written]) => readImage(folder, written)));
  results.forEach((result, index) => {
    const [written, showing] = rowsByImage[index];
    if (result.status === 'rejected') {
      const cause = `"${written}" cannot be used: ${messageOf(result.reason)}`;
      images.problems.push(...showing.map((row) => cellProblem(row, 'image', cause)));
      return;
    }
    const { path, bytes, extension } = result.value;
    const name = pictureName(path, extension, bytes, images.pictures);
    images.files.set(written, name);
    images.pictures.set(name, bytes);
    images.paths.push(path);
  });
  return images;
}
