import * as SecureStore from 'expo-secure-store';

import { createDeviceKeyStore } from './deviceKeyStore';

jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(10),
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('stores 32 random bytes where a locked phone can read them', async () => {
  await createDeviceKeyStore().createKey();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'databaseKey',
    '0a'.repeat(32),
    { keychainAccessible: 'afterFirstUnlock' },
  );
});
