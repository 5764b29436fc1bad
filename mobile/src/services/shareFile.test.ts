import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** A byte order mark and the letter "a". */
const CSV_BYTES = [0xef, 0xbb, 0xbf, 0x61];

/** Returns the file that the share sheet received. */
async function shareCsv(name: string): Promise<File> {
  await shareFile({ name, mimeType: 'text/csv', content: new Uint8Array(CSV_BYTES) });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

test('the share sheet receives the bytes unchanged', async () => {
  const file = await shareCsv('january.csv');

  expect([...(await file.bytes())]).toEqual(CSV_BYTES);
});

test('the share sheet receives the name and the MIME type', async () => {
  await shareCsv('january.csv');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/january\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('sharing deletes the previously shared file', async () => {
  const previousFile = await shareCsv('january.csv');

  await shareCsv('february.csv');

  expect(previousFile.exists).toBe(false);
});
