import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Board } from '../api/types';
import { mergeBeds } from '../domain/mergeBoard';
import { buildBed, buildBoard, buildLargeBoard, buildRoom } from '../testing/builders';
import { createBoardCache } from './boardCache';

const ANDROID_ENTRY_BYTES = 2_000_000;
const ANDROID_TOTAL_BYTES = 6_000_000;

/** The largest hostel, with every field of every bed at its real length. */
function buildLargestBoard(): Board {
  const board = buildLargeBoard(5000);
  const time = '2027-01-10T09:00:00.123456+00:00';
  const beds = board.beds.map(() =>
    buildBed({
      id: randomUUID(),
      roomId: randomUUID(),
      label: '床'.repeat(20),
      cleanedById: randomUUID(),
      cleanedAt: time,
      writtenAt: time,
    }),
  );
  return { ...board, beds };
}

async function getEntrySizes(): Promise<number[]> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.byteLength(value ?? ''));
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

beforeEach(() => AsyncStorage.clear());

it("fits 5,000 beds into half of Android's storage", async () => {
  await createBoardCache('user').save(buildLargestBoard());
  const sizes = await getEntrySizes();
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_ENTRY_BYTES / 2);
  expect(sum(sizes)).toBeLessThan(ANDROID_TOTAL_BYTES / 2);
});

it('stores only the changed bed after a tap, and loads it with the rest', async () => {
  const cache = createBoardCache('user');
  const board = buildLargestBoard();
  await cache.save(board);
  jest.mocked(AsyncStorage.multiSet).mockClear();

  const tappedBoard = mergeBeds(board, { ...board, beds: [{ ...board.beds[9]!, revision: 2 }] });
  await cache.save(tappedBoard);

  expect(JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls).length).toBeLessThan(1000);
  expect(await createBoardCache('user').load()).toEqual(tappedBoard);
});

it('loads a small board that replaced a large one', async () => {
  const cache = createBoardCache('user');
  await cache.save(buildLargestBoard());
  await cache.save(buildBoard({ revision: 2 }));
  expect(await createBoardCache('user').load()).toEqual(buildBoard({ revision: 2 }));
});

it.each(['', 'x'])('never splits a character between entries (offset "%s")', async (prefix) => {
  const rooms = [buildRoom({ name: prefix + '🛏'.repeat(200_000) })];
  await createBoardCache('user').save(buildBoard({ rooms }));
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries.map(([, value]) => /\p{Surrogate}/u.test(value ?? ''))).toEqual([false, false]);
});
