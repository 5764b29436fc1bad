import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function deleteSharedFile(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** The receiving app may read the file after the sheet closes, so the next call deletes it. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  deleteSharedFile();
  const directory = getSharedDirectory();
  directory.create();
  const file = new File(directory, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
