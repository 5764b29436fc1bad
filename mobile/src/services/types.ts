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

/** What the app needs from the platform. Each entry point passes its own set to `<App>`. */
export interface Services {
  /** The origin of the API and its socket, such as `https://api.example.com`. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
}
