/** Keeps the screen on while the app is in the foreground. */
export interface ScreenWakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}
