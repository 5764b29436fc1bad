import { expect } from '@playwright/test';

import type { Phone } from './phone';
import { createSamplePhoto } from './samplePhoto';

/** Attaches the sample photo from the library to the open note or request sheet. */
export async function choosePhoto(phone: Phone): Promise<void> {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('reports.photo.choose'));
  const chooser = await chooserPromise;
  const buffer = await createSamplePhoto();
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(phone.getButton(phone.t('reports.photo.remove'))).toBeVisible();
}

/** Runs in the page. Makes every camera stream show the image at `imageUrl`. */
async function replaceCameraStream(imageUrl: string): Promise<void> {
  const image = await createImageBitmap(await (await fetch(imageUrl)).blob());
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  // A canvas stream emits a frame only when the canvas is drawn on.
  setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 100);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

/** Opens the capture screen from the open sheet, with the sample photo in front of the lens. */
export async function openCamera(phone: Phone): Promise<void> {
  const photo = await createSamplePhoto();
  await phone.page.evaluate(
    replaceCameraStream,
    `data:image/jpeg;base64,${photo.toString('base64')}`,
  );
  await phone.tapButton(phone.t('reports.photo.take'));
  await phone.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

/** Attaches the sample photo through the capture screen. */
export async function takePhoto(phone: Phone): Promise<void> {
  await openCamera(phone);
  await phone.tapButton(phone.t('reports.camera.shutter'));
  await phone.tapButton(phone.t('reports.camera.use'));
  await expect(phone.getButton(phone.t('reports.photo.remove'))).toBeVisible();
}

/** Sets the flag that the browser's stand-in in mobile/dev/browserPhotos.ts reads. */
export async function denyPhotoAccess(phone: Phone, source: 'camera' | 'library'): Promise<void> {
  await phone.page.evaluate(
    (key) => localStorage.setItem(key, 'true'),
    `topsheet.denied.${source}`,
  );
}
