import type { SharedFile } from '../src/services/types';

/** A browser has no share sheet for files, so the preview downloads them. */
export async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
