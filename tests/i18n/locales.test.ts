import { en } from '../../src/i18n/locales/en';
import { ko } from '../../src/i18n/locales/ko';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

test('both languages have the same keys and the same placeholders', () => {
  // English spells out "once" and "tomorrow" where Korean keeps the number.
  const shape = (strings) =>
    flatten(strings).map(([key, text]) => [key, key.endsWith('_one') || [...new Set(text.match(/{{\w+}}/g))].sort()]);
  expect(shape(ko)).toEqual(shape(en));
});
