import { en } from './en';
import { es } from './es';
import { it as italian } from './it';
import { createTranslate } from './translate';

/** Returns the sorted placeholder names of every message, keyed by its dotted path. */
function getPlaceholders(tree: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/%\{\w+\}/g))].sort()]]
      : Object.entries(getPlaceholders(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

describe.each([
  ['Italian', italian],
  ['Spanish', es],
])('%s', (_name, messages) => {
  test('has the same keys as English', () => {
    expect(Object.keys(getPlaceholders(messages)).sort()).toEqual(
      Object.keys(getPlaceholders(en)).sort(),
    );
  });

  test('has the same placeholders as English', () => {
    expect(getPlaceholders(messages)).toEqual(getPlaceholders(en));
  });
});

test.each([
  [0, '0 letti'],
  [1, '1 letto'],
  [2, '2 letti'],
])('a count of %i selects the plural form "%s"', (count, expected) => {
  expect(createTranslate('it')('common.bedCount', { count })).toBe(expected);
});
