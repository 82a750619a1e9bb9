import type { System } from 'services/interfaces/system';

export interface FakeSystem extends System {
  returnToForeground(): void;
  pressBackButton(): void;
}

export function createFakeSystem(regionCode: string | null = null): FakeSystem {
  const foregroundListeners = new Set<() => void>();
  const backButtonListeners = new Set<() => void>();

  function subscribe(
    listeners: Set<() => void>,
    listener: () => void,
  ): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    regionCode,
    appVersion: 'development',
    playHaptic: () => undefined,
    subscribeToForeground: (listener) =>
      subscribe(foregroundListeners, listener),
    interceptBackButton: (listener) => subscribe(backButtonListeners, listener),
    returnToForeground: () =>
      foregroundListeners.forEach((listener) => listener()),
    pressBackButton: () => [...backButtonListeners].at(-1)?.(),
  };
}
