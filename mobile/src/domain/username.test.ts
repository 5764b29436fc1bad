import { assert, property, string } from 'fast-check';

import { proposeUsername } from './username';

test.each([
  ['Maria Kovač', 'maria.k'],
  ['  maria   k. ', 'maria.k'],
  ['Tomás', 'tomas'],
  ['José María de la Íñiguez', 'jose.i'],
  ["Anne-Marie D'Angelo", 'annemarie.d'],
  ['Łukasz Żak', 'lukasz.z'],
  ['Søren', 'soren'],
  ['İpek Yılmaz', 'ipek.y'],
  ['Nguyễn Thị Đào', 'nguyen.d'],
  ['Giulia (weekends) 🌸', 'giulia.w'],
  ['Li', 'li1'],
  ['Venkatanarasimharajuvaripeta', 'venkatanarasimharaju'],
  ['Олена', ''],
  ['', ''],
])('the username of "%s" is "%s"', (displayName, expected) => {
  expect(proposeUsername(displayName, [])).toBe(expected);
});

test('a taken username gets the first free number', () => {
  expect(proposeUsername('Maria Klein', ['maria.k', 'maria.k2'])).toBe('maria.k3');
});

test('a numbered username stays within 20 characters', () => {
  expect(proposeUsername('a'.repeat(30), ['a'.repeat(20)])).toBe(`${'a'.repeat(19)}2`);
});

test('every proposal is empty or a valid username', () => {
  assert(
    property(string({ unit: 'grapheme', maxLength: 60 }), (displayName) => {
      expect(proposeUsername(displayName, [])).toMatch(/^([a-z0-9._]{3,20})?$/);
    }),
    { seed: 1 },
  );
});
