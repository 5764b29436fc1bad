import { File, Paths } from 'expo-file-system';

import { filePhotoStore } from './filePhotoStore';
import { resizePhoto } from './resizePhoto';

jest.mock('./resizePhoto');

function savePhoto(resizedContent = 'resized'): Promise<string> {
  const resizedFile = new File(Paths.cache, 'resized.jpg');
  resizedFile.write(resizedContent);
  jest.mocked(resizePhoto).mockResolvedValue(resizedFile.uri);
  return filePhotoStore.save('file:///picked.heic');
}

test('the resized copy is what is stored', async () => {
  const photoId = await savePhoto('small jpeg');

  expect(await new File(filePhotoStore.getUri(photoId)).text()).toBe('small jpeg');
});

test('a photo is stored in the document directory, which the OS does not purge', async () => {
  const photoId = await savePhoto();

  expect(filePhotoStore.getUri(photoId)).toBe(`${Paths.document.uri}photos/${photoId}.jpg`);
});

test('a photo is uploaded as a JPEG part that names its file', async () => {
  const photoId = await savePhoto();
  const append = jest.fn();

  await filePhotoStore.appendToForm({ append } as unknown as FormData, 'file', photoId);

  expect(append).toHaveBeenCalledWith('file', {
    uri: filePhotoStore.getUri(photoId),
    name: `${photoId}.jpg`,
    type: 'image/jpeg',
  });
});

test('a missing photo fails before the upload', async () => {
  await expect(filePhotoStore.appendToForm(new FormData(), 'file', 'missing')).rejects.toThrow(
    'does not exist',
  );
});

test('removing a photo deletes its file', async () => {
  const photoId = await savePhoto();

  await filePhotoStore.remove(photoId);

  expect(new File(filePhotoStore.getUri(photoId)).exists).toBe(false);
});

test('removing a missing photo succeeds', async () => {
  await expect(filePhotoStore.remove('missing')).resolves.toBeUndefined();
});
