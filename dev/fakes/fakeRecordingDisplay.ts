import type {
  RecordingAlert,
  RecordingDisplay,
  RecordingStatus,
} from 'services/interfaces/recordingDisplay';

export interface FakeRecordingDisplay extends RecordingDisplay {
  /** With `fails`, every call rejects, as when Live Activities are switched off. */
  controls: { fails: boolean };
  /** What the lock screen shows now. */
  getStatus(): RecordingStatus | null;
  alerts: RecordingAlert[];
}

export function createFakeRecordingDisplay(): FakeRecordingDisplay {
  const controls = { fails: false };
  const alerts: RecordingAlert[] = [];
  let shownStatus: RecordingStatus | null = null;

  function assertAvailable(): void {
    if (controls.fails) throw new Error('The lock screen is unavailable');
  }

  return {
    controls,
    alerts,
    getStatus: () => shownStatus,
    requestPermission: async () => assertAvailable(),
    async showStatus(status) {
      assertAvailable();
      shownStatus = status;
    },
    async hideStatus() {
      assertAvailable();
      shownStatus = null;
    },
    async showAlert(alert) {
      assertAvailable();
      alerts.push(alert);
    },
  };
}
