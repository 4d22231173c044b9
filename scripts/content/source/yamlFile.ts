import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { parse } from 'yaml';
import type { AnySchema } from 'yup';
import { messageOf, Refusal, refuse } from '../problems';
import { shapeProblems } from './fields';

export function shortPath(path: string): string {
  const fromHere = relative(process.cwd(), path);
  return fromHere === '' || fromHere.startsWith('..') ? path : fromHere;
}

export function readYaml<T>(path: string, schema: AnySchema): T {
  let value: unknown;
  try {
    value = parse(readFileSync(path, 'utf8'));
  } catch (error) {
    refuse(shortPath(path), messageOf(error));
  }
  const problems = shapeProblems(schema, value, shortPath(path));
  if (problems.length > 0) throw new Refusal(problems);
  return value as T;
}
