export interface System {
  /** ISO 3166 code of the device's region. */
  regionCode: string | null;
  appVersion: string;
  playHaptic(): void;
  /** Calls `listener` each time the app returns to the foreground. Returns a function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
  /** Gives Android's back button to `listener`. Returns a function that releases it. */
  interceptBackButton(listener: () => void): () => void;
}
