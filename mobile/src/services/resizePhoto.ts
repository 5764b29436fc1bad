import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { limits } from '../api/limits';

const JPEG_QUALITY = 0.8;

/**
 * Returns the temporary URI of a JPEG copy of `sourceUri` whose longer side is at most
 * `limits.imageSidePixels`. Re-encoding also converts HEIC and drops the GPS tags.
 */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const maxSide = limits.imageSidePixels;
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > maxSide) {
    image.release();
    image = await context
      .resize(width >= height ? { width: maxSide } : { height: maxSide })
      .renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}
