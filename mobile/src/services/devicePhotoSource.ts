import { Camera } from 'expo-camera';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoSource } from './types';

export const devicePhotoSource: PhotoSource = {
  async requestCameraPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },

  // The system picker hands over only the chosen photo, so it needs no library permission.
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return result.assets?.[0]?.uri ?? null;
  },

  async getInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
