import { getFreeName, getNextName, isNameTaken } from './nextName';

test.each([
  ['Dorm 1', 'Dorm 2'],
  ['Dorm 9', 'Dorm 10'],
  ['dorm1', 'dorm2'],
  ['Room #7', 'Room #8'],
  ['101', '102'],
  ['Room 09', 'Room 10'],
  ['B-007', 'B-008'],
  ['2.01', '2.02'],
  ['Habitación nº 4', 'Habitación nº 5'],
  ['  Dorm 3  ', 'Dorm 4'],
  ['Dorm A', 'Dorm B'],
  ['Camerata c', 'Camerata d'],
  ['12A', '12B'],
  ['Dorm 3 female', 'Dorm 4 female'],
  ['Dorm 3 (8 beds)', 'Dorm 4 (8 beds)'],
  ['Dorm A (mixed)', 'Dorm B (mixed)'],
  ['Room 5 - 2nd floor', 'Room 6 - 2nd floor'],
  ['Dorm 2, 10 letti', 'Dorm 3, 10 letti'],
  ['Garden (1)', 'Garden (2)'],
  ['12-bed dorm 2', '12-bed dorm 3'],
  ['12 Bed Mixed', '12 Bed Mixed 2'],
  ['1st floor', '2nd floor'],
  ['10th floor', '11th floor'],
  ['3º piano', '4º piano'],
  ['Seagull', 'Seagull 2'],
  ["Captain's", "Captain's 2"],
  ['Señora', 'Señora 2'],
  ['Dorm Z', 'Dorm Z 2'],
  ['部屋3', '部屋4'],
  ['99999999999999999999', '100000000000000000000'],
])('the name after "%s" is "%s"', (name, expected) => {
  expect(getNextName(name)).toBe(expected);
});

test('the next name skips names that are taken in any case', () => {
  expect(getNextName('Dorm 1', ['DORM 2', 'dorm  3'])).toBe('Dorm 4');
});

test('a free name is kept', () => {
  expect(getFreeName('Dorm 1', ['Dorm 2'])).toBe('Dorm 1');
});

test('a composed and a decomposed accent are the same name', () => {
  expect(isNameTaken('Cafe\u0301', ['Café'])).toBe(true);
});

test('names that differ by an accent are different', () => {
  expect(isNameTaken('Cafe', ['Café'])).toBe(false);
});
