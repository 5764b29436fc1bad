import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { resizePhoto } from './resizePhoto';
import type { PhotoStore } from './types';

// The OS purges the cache but not the document directory. That directory's path changes with each
// iOS update of the app, so callers keep an id and never a URI.
function getFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

export const filePhotoStore: PhotoStore = {
  async save(sourceUri) {
    const photoId = randomUUID();
    const destination = getFile(photoId);
    destination.parentDirectory.create({ idempotent: true });
    await new File(await resizePhoto(sourceUri)).move(destination);
    return photoId;
  },

  getUri: (photoId) => getFile(photoId).uri,

  async appendToForm(form, fieldName, photoId) {
    const { exists, uri, name } = getFile(photoId);
    // A missing file would otherwise fail the upload as a network error, which is retried forever.
    if (!exists) throw new Error(`The file of photo ${photoId} does not exist.`);
    // React Native streams a part of this shape from disk; the DOM types know only Blob.
    form.append(fieldName, { uri, name, type: 'image/jpeg' } as unknown as Blob);
  },

  async remove(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
  },
};
