import { array, object, string, ValidationError } from 'yup';
import type { AnySchema, ObjectShape } from 'yup';
import { LICENCE_CLASSES } from '../../../src/domain/bank';
import type { Language } from '../../../src/domain/bank';
import type { Problem } from '../problems';
import { isCitation } from './citations';

export const MISSING = '${path} is missing';

export function text(): AnySchema {
  return string().typeError('${path} must be text; put it in quotes').matches(/\S/, '${path} is empty');
}

export function fields(shape: ObjectShape): AnySchema {
  return object(shape)
    .noUnknown('${path} has an unknown field: ${unknown}')
    .typeError('${path} must be a set of fields');
}

export function wording(languages: readonly Language[], more: ObjectShape = {}): AnySchema {
  return fields({ ...Object.fromEntries(languages.map((language) => [language, text().defined(MISSING)])), ...more });
}

export function listOf(item: AnySchema): AnySchema {
  return array(item)
    .typeError('${path} must be a list')
    .min(1, '${path} is empty')
    .test('distinct', '${path} has an entry twice', (items) => new Set(items).size === (items?.length ?? 0));
}

export const classList = listOf(string().oneOf(LICENCE_CLASSES, '${path} must be one of ${values}, not ${value}'));

export const citationList = listOf(
  string().test(
    'citation',
    '${path} ${value} is not a citation such as "act 25-2(1)", "rule annex 6" or "general"',
    (entry = '') => isCitation(entry),
  ),
);

export function shapeProblems(schema: AnySchema, value: unknown, where: string): Problem[] {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.errors.map((cause) => ({ where, cause: cause.replace(/^this /, '') }));
  }
}
