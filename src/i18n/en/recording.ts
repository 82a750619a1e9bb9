export const recording = {
  defaultName: {
    morning: '{{weekday}} morning drive',
    afternoon: '{{weekday}} afternoon drive',
    evening: '{{weekday}} evening drive',
    night: '{{weekday}} night drive',
  },
  metrics: {
    speed: 'Speed',
    distance: 'Distance',
    elapsed: 'Elapsed',
    elevation: 'Elevation',
  },
  channels: { status: 'Drive in progress', alerts: 'Recording alerts' },
  service: {
    title: 'Bendwise is recording',
    body: 'Your location stays on this phone.',
  },
  lockScreen: {
    recording: 'Recording your drive',
    waitingForSignal: 'Recording, waiting for GPS',
    paused: 'Recording paused',
    stale: 'No recent GPS. Open Bendwise to check.',
  },
  limit: {
    warning_one: '{{count}} minute of recording left',
    warning_other: '{{count}} minutes of recording left',
    warningBody:
      'Free recordings stop and save at 2 hours. Pro has no time limit.',
    stopped: 'Recording stopped at 2 hours',
    stoppedBody:
      'Your drive is saved. Start a new recording, or get Pro to record without a limit.',
  },
} as const;
