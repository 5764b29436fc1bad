import { ImageManipulator } from 'expo-image-manipulator';

import { resizePhoto } from './resizePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/resized.jpg' });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the longer side of a %i × %i photo', async (width, height, expectedSize) => {
  const { resize } = stubImage(width, height);

  await resizePhoto('file:///cache/picked.heic');

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('re-encodes a small photo as JPEG without enlarging it', async () => {
  const { resize, saveAsync } = stubImage(800, 600);

  await resizePhoto('file:///cache/picked.heic');

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
