import { devicePhotoSource } from './devicePhotoSource';
import { filePhotoStore } from './filePhotoStore';
import { localPushGateway } from './localPushGateway';
import { netInfoMonitor } from './netInfoMonitor';
import { secureTokenStorage } from './secureTokenStorage';
import { deleteSharedFile, shareFile } from './shareFile';
import type { Services } from './types';

export const nativeServices: Services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  tokenStorage: secureTokenStorage,
  network: netInfoMonitor,
  shareFile,
  deleteSharedFile,
  photoSource: devicePhotoSource,
  photoStore: filePhotoStore,
  pushGateway: localPushGateway,
};
