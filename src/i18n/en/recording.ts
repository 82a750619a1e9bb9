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
      'Free recordings stop and save at {{hours}} hours. Pro has no time limit.',
    upgrade: 'Get Pro',
    stopped: 'Recording stopped at {{hours}} hours',
    stoppedBody:
      'Your drive is saved. Start a new recording, or get Pro to record without a limit.',
  },
  phase: {
    recording: 'Recording',
    paused: 'Paused',
    interrupted: 'Interrupted',
  },
  signal: {
    good: 'GPS',
    searching: 'Locating',
    lost: 'No GPS',
    lostTitle: 'No GPS signal',
    lostMessage: 'Recording carries on when it returns.',
  },
  controls: {
    start: 'Start recording',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
    saving: 'Saving…',
    addMemory: 'Add memory',
  },
  freeLimitNote: 'Free recordings stop and save at {{hours}} hours.',
  map: {
    label: 'Map of your drive',
    position: 'Your position',
    empty: 'Your track appears here as you drive, even with the screen locked.',
    waiting: 'Your track appears here once GPS finds you.',
    showAll: 'Show the whole drive',
    follow: 'Follow my position',
  },
  route: {
    approaching: 'Head for the route',
    onRoute: '{{distance}} to go',
    offRoute: 'Off route · {{distance}} to go',
    arrived: 'You have arrived',
    navigate: 'Navigate',
    planned: 'Route to follow · {{distance}}',
    remove: 'Remove',
    replaceTitle: 'A drive is being recorded',
    replaceMessage: 'Save it and start a new recording on this route?',
    replace: 'Save and start new',
  },
  access: {
    denied: {
      title: 'Location access is off',
      message:
        'Bendwise needs your location to record a drive. Allow it in settings. It stays on this phone.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        'An approximate position is too rough to trace a road. Turn on precise location in settings.',
    },
    servicesOff: {
      title: 'Location is switched off',
      message: 'Turn on location in your phone’s settings to record a drive.',
    },
    background: {
      title: 'Recording may stop in the background',
      message:
        'To record with the screen locked or another app open, allow location all the time.',
      allow: 'Allow',
    },
  },
  writeFailing: {
    title: 'Your drive is not being saved',
    message:
      'Keep Bendwise open and free some storage. It keeps trying, and catches up.',
  },
  stop: {
    title: 'Stop and save this drive?',
    confirm: 'Stop and save',
    cancel: 'Keep going',
    empty: 'No position was recorded, so there was nothing to save.',
  },
  recovery: {
    interruptedTitle: 'Your recording was interrupted',
    interruptedMessage: '“{{name}}” is safe up to where it stopped.',
    runningTitle: 'Your drive is still recording',
    runningMessage: '“{{name}}” carried on while Bendwise was closed.',
    finish: 'Finish',
  },
  bar: {
    label: 'Return to recording. {{phase}}, {{summary}}',
    notSaving: 'Not saving',
  },
  errors: {
    start: 'Recording could not start. Check your free storage and try again.',
    pause: 'That could not be saved, so recording carries on. Try again.',
    resume: 'Recording could not resume. Your drive is safe, so try again.',
    finish:
      'The drive could not be finished. Nothing is lost, so free some storage and try again.',
    restore: 'Your last recording could not be read. Nothing has been changed.',
    settings:
      'Settings could not be opened. Change it in your phone’s settings.',
    noPosition: 'A memory needs a position. Try again once GPS finds you.',
  },
} as const;
