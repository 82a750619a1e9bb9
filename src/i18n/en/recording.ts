export const recording = {
  channels: { status: 'Drive in progress', alerts: 'Recording alerts' },
} as const;
