import type { Coordinate } from 'domain/geometry/coordinate';
import type { LocationFix } from 'domain/recording/locationFix';
import type {
  LocationAccess,
  LocationProvider,
  LocationTask,
  LocationUpdateOptions,
  PermissionStatus,
} from 'services/interfaces/locationProvider';

export interface FakeLocationControls {
  access: LocationAccess;
  /** What the user answers when `access` is undetermined. */
  accessAnswer: LocationAccess;
  backgroundPermission: PermissionStatus;
  /** Null makes `getCurrentPosition` time out. */
  position: Coordinate | null;
  /** As after a force quit: still registered, but silent until stopped and started. */
  isStalled: boolean;
  failsToStart: boolean;
}

export interface FakeLocation extends LocationProvider {
  controls: FakeLocationControls;
  /** Null while updates are stopped. */
  getUpdateOptions(): LocationUpdateOptions | null;
  /** Runs the task as the system would, that is, only while updates are running. */
  deliverFixes(fixes: LocationFix[]): Promise<void>;
}

const DOUGLAS_ISLE_OF_MAN: Coordinate = { lat: 54.1523, lng: -4.4861 };

export function createFakeLocation(): FakeLocation {
  const controls: FakeLocationControls = {
    access: 'granted',
    accessAnswer: 'granted',
    backgroundPermission: 'granted',
    position: DOUGLAS_ISLE_OF_MAN,
    isStalled: false,
    failsToStart: false,
  };
  let task: LocationTask | null = null;
  let updateOptions: LocationUpdateOptions | null = null;

  return {
    controls,
    getUpdateOptions: () => updateOptions,
    async deliverFixes(fixes) {
      if (updateOptions && !controls.isStalled) await task?.(fixes);
    },

    getAccess: async () => controls.access,
    async requestAccess() {
      if (controls.access === 'undetermined') {
        controls.access = controls.accessAnswer;
      }
      return controls.access;
    },
    getBackgroundPermission: async () => controls.backgroundPermission,
    async requestBackgroundPermission() {
      if (controls.backgroundPermission === 'undetermined') {
        controls.backgroundPermission = 'granted';
      }
      return controls.backgroundPermission;
    },
    getCurrentPosition: async () => controls.position,
    defineTask(definedTask) {
      task = definedTask;
    },
    async startUpdates(options) {
      if (controls.failsToStart) {
        throw new Error('The foreground service could not be started');
      }
      updateOptions = options;
    },
    async stopUpdates() {
      updateOptions = null;
      controls.isStalled = false;
    },
  };
}
