import type { i18n } from 'i18next';

import type { TrackPoint } from 'domain/recording/drive';
import type { RecordingSnapshot } from 'domain/recording/recordingSnapshot';
import type { Route } from 'domain/routes/route';
import type { Clock } from 'services/interfaces/clock';
import type { Database } from 'services/interfaces/database';
import type { LocationProvider } from 'services/interfaces/locationProvider';
import type { RecordingDisplay } from 'services/interfaces/recordingDisplay';
import type { Preferences } from 'services/storage/preferences';

export interface RecorderDependencies {
  database: Database;
  location: LocationProvider;
  recordingDisplay: RecordingDisplay;
  preferences: Preferences;
  clock: Clock;
  generateId: () => string;
  i18n: i18n;
}

/** Each event follows the write that it reports. */
export type RecorderEvent =
  | {
      type: 'opened';
      snapshot: RecordingSnapshot;
      points: TrackPoint[];
      plannedRoute: Route | null;
      /** True when an earlier process left the drive recording. */
      isRecovered: boolean;
    }
  | { type: 'updated'; snapshot: RecordingSnapshot; points: TrackPoint[] }
  | { type: 'closed'; isLimitReached: boolean }
  | { type: 'writeStatusChanged'; isFailing: boolean };

/** Runs without React. Commands and fixes pass through one queue; a command that rejects changes nothing. */
export interface Recorder {
  /** Call it synchronously at start-up, before any screen mounts. */
  defineLocationTask(): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: RecorderEvent) => void): () => void;
  /** Reports the stored drive, or an unacknowledged limit stop, to the listeners. */
  restore(): Promise<void>;
  /** While a drive is in progress, only reports that drive. */
  start(plannedRoute: Route | null): Promise<void>;
  pause(): Promise<void>;
  /** Continues a paused or recovered drive. */
  resume(): Promise<void>;
  /** Resolves with the id of the saved drive, or null when there was nothing to save. */
  finish(): Promise<string | null>;
  /** Stops and deletes the drive in progress. */
  discard(): Promise<void>;
  /** Retries failed writes and enforces the limit without a fix. Never rejects. */
  refresh(): Promise<void>;
  acknowledgeLimitStop(): Promise<void>;
}
