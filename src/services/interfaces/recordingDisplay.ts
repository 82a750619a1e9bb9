/** Text for the lock screen, already translated and in the user's units. */
export interface RecordingStatus {
  title: string;
  elapsedTime: string;
  distance: string;
  speed: string;
  labels: { elapsedTime: string; distance: string; speed: string };
  /** Replaces the title when updates have stopped. */
  staleTitle: string;
  /** The epoch time from which a running clock counts; null while paused. */
  timerStartMs: number | null;
}

export interface RecordingAlert {
  title: string;
  body: string;
}

/** The recording's presence outside the app. Any call can reject. */
export interface RecordingDisplay {
  requestPermission(): Promise<void>;
  /** Shows the status, or updates it in place. */
  showStatus(status: RecordingStatus): Promise<void>;
  /** Also removes a status that an earlier process left behind. */
  hideStatus(): Promise<void>;
  /** Replaces the previous alert. */
  showAlert(alert: RecordingAlert): Promise<void>;
}

export type LockScreenStatus = Pick<
  RecordingDisplay,
  'showStatus' | 'hideStatus'
>;
