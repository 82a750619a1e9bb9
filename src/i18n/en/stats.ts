export const stats = {
  title: 'Stats',
  loading: 'Adding up your drives…',
  lifetime: 'Lifetime',
  lifetimeDistance: 'Lifetime distance: {{distance}}',
  driveCount: 'Drives',
  drivingTime: 'Driving time',
  emptyTitle: 'Your records start with your first drive',
  emptyMessage:
    'Personal records and your distance month by month appear here.',
  byMonth: 'By month',
  monthChart: 'Distance by month in {{year}}',
  noDrives: 'No drives',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  records: 'Personal records',
  recordNames: {
    distanceM: 'Longest drive',
    ascentM: 'Biggest climb',
    movingS: 'Longest time driving',
    maxSpeedMs: 'Top speed',
  },
  byYear: 'By year',
} as const;
