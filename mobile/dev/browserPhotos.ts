import { randomUUID } from 'expo-crypto';

import { devicePhotoSource } from '../src/services/devicePhotoSource';
import { resizePhoto } from '../src/services/resizePhoto';
import type { PhotoSource, PhotoStore } from '../src/services/types';

/** A test denies access by storing any value under `topsheet.denied.camera` or `.library`. */
function isDenied(source: 'camera' | 'library'): boolean {
  return localStorage.getItem(`topsheet.denied.${source}`) !== null;
}

export const photoSource: PhotoSource = {
  ...devicePhotoSource,
  requestCameraPermission: async () => !isDenied('camera'),
  async pickPhoto() {
    if (isDenied('library')) throw new Error('Access to the photo library is denied.');
    return devicePhotoSource.pickPhoto();
  },
};

function getPhotoKey(photoId: string): string {
  return `topsheet.photo.${photoId}`;
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each photo in localStorage as a data URL, so that a draft survives a reload. */
export const photoStore: PhotoStore = {
  async save(sourceUri) {
    const photoId = randomUUID();
    const blob = await readBlob(await resizePhoto(sourceUri));
    localStorage.setItem(getPhotoKey(photoId), await toDataUrl(blob));
    return photoId;
  },
  getUri: (photoId) => localStorage.getItem(getPhotoKey(photoId)) ?? '',
  async appendToForm(form, fieldName, photoId) {
    form.append(fieldName, await readBlob(photoStore.getUri(photoId)), `${photoId}.jpg`);
  },
  remove: async (photoId) => localStorage.removeItem(getPhotoKey(photoId)),
};
