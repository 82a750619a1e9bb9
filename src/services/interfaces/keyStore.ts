/** The keychain entry that holds the database key, as 64 hexadecimal digits. */
export interface KeyStore {
  /** Null only when no key is stored. A rejection, as before the first unlock, says nothing about the key. */
  readKey(): Promise<string | null>;
  /** Stores a new random key in place of any earlier one. */
  createKey(): Promise<void>;
}
