import type { ScreenWakeLock } from 'services/interfaces/screenWakeLock';

export interface FakeScreenWakeLock extends ScreenWakeLock {
  isHeld(): boolean;
}

export function createFakeScreenWakeLock(): FakeScreenWakeLock {
  let isHeld = false;
  return {
    isHeld: () => isHeld,
    async acquire() {
      isHeld = true;
    },
    async release() {
      isHeld = false;
    },
  };
}
