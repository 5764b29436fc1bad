import { request } from './client';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Uploads the image in the `file` field of `form`. `onProgress` receives a fraction from 0 to 1. */
export function uploadImage(
  form: FormData,
  onProgress: (fraction: number) => void,
): Promise<Schemas['Upload']> {
  return request({
    method: 'POST',
    url: '/media',
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
