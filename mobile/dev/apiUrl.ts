import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by the end-to-end tests before the page loads. */
  var TOPSHEET_API_URL: string | undefined;
}

const DEFAULT_API_PORT = '5055';

/** Returns the host that served this bundle, which also runs the API. */
function getBundlerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return (
    globalThis.TOPSHEET_API_URL ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${getBundlerHostname()}:${port}`
  );
}
