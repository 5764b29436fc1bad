import { chooseGridLayout } from './gridLayout';

const PHONE = { width: 358, height: 0, fontScale: 1 };
const TABLET = { width: 808, height: 700, fontScale: 1 };

function buildContent(roomCounts: number[], longestName = 'Room 21') {
  return { roomCounts, nameLength: longestName.length };
}

test.each([
  [358, 4],
  [288, 3],
])('a phone grid %i points wide has %i columns', (width, expectedCount) => {
  expect(chooseGridLayout({ ...PHONE, width }, buildContent([8])).columnCount).toBe(expectedCount);
});

test('floors of three rooms fill the width', () => {
  expect(chooseGridLayout(PHONE, buildContent([3, 2])).columnCount).toBe(3);
});

test('long names get wider tiles', () => {
  expect(chooseGridLayout(PHONE, buildContent([8], 'Camerata del giardino')).columnCount).toBe(2);
});

test('large text gets fewer and taller tiles', () => {
  const layout = chooseGridLayout({ ...PHONE, fontScale: 2 }, buildContent([8]));
  expect(layout).toMatchObject({ columnCount: 2, tileHeight: 128 });
});

test('a tablet gets the largest tiles that show every floor', () => {
  expect(chooseGridLayout(TABLET, buildContent([6, 6, 6, 6])).columnCount).toBe(6);
});

test('a single room gets large text but does not fill a tablet', () => {
  const layout = chooseGridLayout(TABLET, buildContent([1]));
  expect(layout).toMatchObject({ columnCount: 3, hasLargeText: true });
});

test('rooms that cannot all fit get the smallest tiles', () => {
  expect(chooseGridLayout(TABLET, buildContent([192], '101')).columnCount).toBe(9);
});
