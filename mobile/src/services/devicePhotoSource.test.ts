import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoSource } from './devicePhotoSource';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const URI = 'file:///cache/picked.jpg';
const PICKED_RESULT = { canceled: false as const, assets: [{ uri: URI, width: 4, height: 3 }] };
const CANCELED_RESULT = { canceled: true as const, assets: null };

test.each([
  ['a chosen photo', PICKED_RESULT, URI],
  ['a canceled picker', CANCELED_RESULT, null],
])('pickPhoto handles %s', async (_title, result, expected) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);

  expect(await devicePhotoSource.pickPhoto()).toBe(expected);
});

test.each([
  ['a chosen photo', PICKED_RESULT, URI],
  ['a canceled picker', CANCELED_RESULT, null],
  ['a failed picker', { code: 'ERR_FAILED_TO_READ', message: 'Failed to read the file.' }, null],
  ['no pending result', null, null],
])('getInterruptedPick handles %s', async (_title, result, expected) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await devicePhotoSource.getInterruptedPick()).toBe(expected);
});
