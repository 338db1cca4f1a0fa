export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiSet: (entries: [key: string, value: string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}
