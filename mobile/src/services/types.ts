import type { InboxEntry } from '../api/inbox';

export interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `onChange` when the phone gains, loses or switches its network. */
  subscribe(onChange: () => void): () => void;
}

export interface PhotoSource {
  /** Asks the user if the OS allows it. Resolves with whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves with a temporary URI, or null if the user cancels. Rejects without library access. */
  pickPhoto(): Promise<string | null>;
  /** Returns the URI of a photo that was picked while Android had destroyed the app's activity. */
  getInterruptedPick(): Promise<string | null>;
}

/** Keeps the photos of pending writes across restarts. */
export interface PhotoStore {
  /** Stores a resized JPEG copy of `sourceUri`, and resolves with its id. */
  save(sourceUri: string): Promise<string>;
  getUri(photoId: string): string;
  appendToForm(form: FormData, fieldName: string, photoId: string): Promise<void>;
  remove(photoId: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** An inbox entry, worded in its recipient's language. */
export interface PushEvent {
  entry: InboxEntry;
  title: string;
  body: string;
}

/** Announces inbox entries on this phone. There is no push vendor: the app raises them itself. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Has the server push the signed-in user's entries to the installation with `token`. */
  register(token: string): Promise<void>;
  unregister(token: string): Promise<void>;
  deliver(userId: string, event: PushEvent): Promise<void>;
  /** Calls `onOpen` for each notification that the user taps, also the one that started the app. */
  subscribeToOpen(onOpen: (userId: string, entry: InboxEntry) => void): () => void;
  dismissAll(): Promise<void>;
}

/** What the app needs from the platform. Each entry point passes its own set to `<App>`. */
export interface Services {
  /** The origin of the API and its socket, such as `https://api.example.com`. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  /** Offers `file` in the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's copy of the last shared file. */
  deleteSharedFile(): void;
  photoSource: PhotoSource;
  photoStore: PhotoStore;
  pushGateway: PushGateway;
}
