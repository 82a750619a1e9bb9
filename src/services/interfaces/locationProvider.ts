import type { Coordinate } from 'domain/geometry/coordinate';
import type { LocationFix } from 'domain/recording/locationFix';
import type { SampleInterval } from 'domain/settings/settings';

/** `undetermined` means that a request would show the system's dialog. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** Only `granted` gives positions that are accurate enough to record. */
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesOff';

export type LocationTask = (fixes: LocationFix[]) => Promise<void>;

export interface LocationUpdateOptions {
  sampleSec: SampleInterval;
  /** The static text of Android's foreground service notification. */
  serviceNotification: { title: string; body: string };
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's dialog unless the user has already decided. */
  requestAccess(): Promise<LocationAccess>;
  getBackgroundPermission(): Promise<PermissionStatus>;
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Null when neither a new fix within the timeout nor a recent one is available. */
  getCurrentPosition(): Promise<Coordinate | null>;
  /**
   * Call it synchronously at start-up: an event for an undefined task unregisters the task.
   * Calls of `task` overlap, and fixes can be repeated or out of order.
   */
  defineTask(task: LocationTask): void;
  /** Works only in the foreground. Success does not prove that fixes will arrive. */
  startUpdates(options: LocationUpdateOptions): Promise<void>;
  /** Does nothing when updates are not started. */
  stopUpdates(): Promise<void>;
}
