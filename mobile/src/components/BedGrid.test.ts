import { getColumnCount } from './BedGrid';

test.each([
  ['a common phone', 390, 1, 'A1', 4],
  ['a narrow phone', 320, 1, 'A1', 3],
  ['long labels', 390, 1, '1 bottom', 3],
  ['200% text', 390, 2, 'A1', 2],
  ['the longest label at 200% on a narrow phone', 320, 2, 'x'.repeat(20), 1],
  ['a tablet', 820, 1, 'A1', 8],
])('the column count suits %s', (_case, windowWidth, fontScale, label, expected) => {
  expect(getColumnCount(windowWidth, fontScale, ['B', label])).toBe(expected);
});
