import { z } from 'zod';

import { ApiError } from '../../api/ApiError';
import { getServices } from '../../services/registry';

export const photoUriField = z.string().nullable();

/** Stores the photo of a form for the write queue. Resolves with its id, or null without one. */
export async function savePhoto(photoUri: string | null): Promise<string | null> {
  if (photoUri === null) return null;
  try {
    return await getServices().photoStore.save(photoUri);
  } catch (cause) {
    throw new ApiError('invalid_image', null, {}, `Saving the photo failed: ${cause}`);
  }
}
