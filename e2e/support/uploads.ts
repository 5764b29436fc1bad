import { getData } from './api';
import type { Housekeeper, Manager } from './hostel';
import { createSamplePhoto } from './samplePhoto';

/** Uploads the sample photo, and returns the `photoUrl` for a note or request by `author`. */
export async function uploadSamplePhoto(author: Manager | Housekeeper): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(await createSamplePhoto())]), 'photo.jpg');
  const upload = await getData(
    author.api.POST('/media', { body: { file: 'photo.jpg' }, bodySerializer: () => form }),
  );
  return upload.url;
}
