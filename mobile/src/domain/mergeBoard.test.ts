import { buildBed, buildBoard, buildRoom } from '../testing/builders';
import { mergeBeds, mergeFetchedBoard } from './mergeBoard';

const cleanBed = buildBed({ cleanStatus: 'clean', revision: 5 });

describe('mergeBeds', () => {
  it('takes a newer bed, whatever the gap in revisions', () => {
    const board = buildBoard();
    expect(mergeBeds(board, { date: board.date, beds: [cleanBed] }).beds[0]).toBe(cleanBed);
  });

  it.each([
    ['an older bed', '2027-01-10', buildBed({ revision: 4 })],
    ['an unknown bed', '2027-01-10', buildBed({ id: 'other', revision: 9 })],
    ['a bed of another date', '2027-01-11', buildBed({ revision: 9 })],
  ])('returns the same board for %s', (_name, date, bed) => {
    const board = buildBoard({ beds: [cleanBed] });
    expect(mergeBeds(board, { date, beds: [bed] })).toBe(board);
  });
});

describe('mergeFetchedBoard', () => {
  it('keeps a bed whose event overtook the response', () => {
    const merged = mergeFetchedBoard(buildBoard({ beds: [cleanBed] }), buildBoard({ revision: 4 }));
    expect(merged.beds[0]).toEqual(cleanBed);
  });

  it('sorts rooms by name in natural order', () => {
    const rooms = ['Room 10', 'room 3', 'Dorm 1', 'Room 2'].map((name) => buildRoom({ name }));
    const names = mergeFetchedBoard(null, buildBoard({ rooms })).rooms.map((room) => room.name);
    expect(names).toEqual(['Dorm 1', 'Room 2', 'room 3', 'Room 10']);
  });
});
