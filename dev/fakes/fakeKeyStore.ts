import type { KeyStore } from 'services/interfaces/keyStore';
import type { KeyValueStore } from 'services/interfaces/keyValueStore';

import { createFakeKeyValueStore } from './fakeKeyValueStore';

const ENTRY_NAME = 'fakeDatabaseKey';

export interface FakeKeyStore extends KeyStore {
  controls: {
    /** Reads and writes reject, as on iOS before the first unlock. */
    isLocked: boolean;
    /** Reads return null until a key is created, as after a restore to another phone. */
    isKeyLost: boolean;
  };
}

export function createFakeKeyStore(
  store: KeyValueStore = createFakeKeyValueStore(),
): FakeKeyStore {
  const controls = { isLocked: false, isKeyLost: false };

  function assertUnlocked(): void {
    if (controls.isLocked) throw new Error('User interaction is not allowed.');
  }

  return {
    controls,
    async readKey() {
      assertUnlocked();
      return controls.isKeyLost ? null : store.getItem(ENTRY_NAME);
    },
    async createKey() {
      assertUnlocked();
      const digits = Array.from({ length: 64 }, () =>
        Math.floor(Math.random() * 16).toString(16),
      );
      await store.setItem(ENTRY_NAME, digits.join(''));
      controls.isKeyLost = false;
    },
  };
}
