import { toHex } from '@exodus/bytes/hex.js';
import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from 'services/interfaces/keyStore';

const ENTRY_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;

/** The location task can start while the phone is locked, when the default class is unreadable. */
const ENTRY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createDeviceKeyStore(): KeyStore {
  return {
    readKey: () => SecureStore.getItemAsync(ENTRY_NAME, ENTRY_OPTIONS),
    async createKey() {
      // The synchronous getRandomBytes falls back to Math.random in development builds.
      const key = toHex(await getRandomBytesAsync(KEY_BYTE_COUNT));
      await SecureStore.setItemAsync(ENTRY_NAME, key, ENTRY_OPTIONS);
    },
  };
}
