import dayjs from 'dayjs';

import type { Drive } from 'domain/recording/drive';
import { buildTrack, type Track } from 'domain/recording/trackBuilder';
import { buildDriveProfile } from 'domain/statistics/driveProfile';
import type { Clock } from 'services/interfaces/clock';
import type { Database } from 'services/interfaces/database';
import type { MemoryRepository } from 'services/storage/memoryRepository';

import { insertFinishedDrive } from './insertFinishedDrive';
import { createSyntheticSamples } from './syntheticTrack';

interface SampleDriveServices {
  database: Database;
  memoryRepository: MemoryRepository;
  clock: Clock;
}

type SampleDrive = [
  name: string,
  daysAgo: number,
  startHour: number,
  distanceKm: number,
  reliefM: number,
  notes?: string[],
];

const ID_PREFIX = 'sample-';
const SAMPLE_SEC = 5;
const START = { lat: 54.2, lng: -4.5 };

const SAMPLE_DRIVES: SampleDrive[] = [
  [
    'Morning loop',
    2,
    9,
    62,
    520,
    ['Coffee with a sea view', 'Gravel on the second hairpin'],
  ],
  ['Coast road', 5, 14, 99, 340],
  ['After work', 8, 17, 38, 260],
  ['Moor top', 24, 10, 71, 610, ['Snow on the verges']],
  ['Glen roads', 33, 11, 59, 420],
  ['Reservoirs', 61, 13, 84, 480],
  ['Forest run', 88, 10, 66, 390],
  [
    'Three passes',
    112,
    8,
    168,
    1500,
    ['Lunch at the summit', 'Best bends of the year'],
  ],
  ['Evening drive', 121, 18, 44, 300],
  ['High route', 139, 7, 214, 1900, ['Fuel stop']],
  ['Lake circuit', 147, 9, 92, 450],
  ['Dawn ride', 158, 6, 57, 380],
  ['Valley lanes', 176, 15, 78, 310],
  ['Cliff road', 190, 10, 121, 560],
  ['Midsummer', 204, 19, 88, 640],
  ['Hill climb', 232, 9, 104, 980],
  ['Back roads', 251, 14, 53, 240],
  ['Spring outing', 279, 11, 73, 430],
  ['First dry day', 318, 12, 41, 220],
  ['Autumn tour', 452, 10, 132, 870],
  ['Ridge road', 498, 9, 96, 720],
  ['Harbour run', 531, 16, 49, 210],
  ['Long way home', 570, 17, 115, 540],
  ['Castle loop', 622, 10, 68, 360],
  ['Shakedown', 690, 13, 27, 180],
];

function createSampleDrive(
  [name, daysAgo, startHour, distanceKm, reliefM]: SampleDrive,
  index: number,
  nowMs: number,
): { drive: Drive; points: Track['points'] } {
  const startTime = dayjs(nowMs)
    .subtract(daysAgo, 'day')
    .startOf('day')
    .hour(startHour)
    .minute((12 + index * 17) % 60);
  const samples = createSyntheticSamples({
    seed: index + 1,
    start: START,
    startMs: startTime.valueOf(),
    distanceM: distanceKm * 1000,
    reliefM,
    sampleSec: SAMPLE_SEC,
  });
  const { points, totals } = buildTrack(samples, SAMPLE_SEC);
  const drive: Drive = {
    id: ID_PREFIX + index,
    routeId: null,
    name: `${name} (sample)`,
    startedAt: startTime.toISOString(),
    endedAt: new Date(samples[samples.length - 1].t).toISOString(),
    utcOffsetMinutes: startTime.utcOffset(),
    state: 'finished',
    sampleSec: SAMPLE_SEC,
    ...totals,
  };
  return { drive, points };
}

/** Adds invented drives and notes over the last two years, replacing any earlier samples. */
export async function loadSampleDrives({
  database,
  memoryRepository,
  clock,
}: SampleDriveServices): Promise<void> {
  await database.run('DELETE FROM drives WHERE id LIKE ?', [`${ID_PREFIX}%`]);
  await memoryRepository.deleteOrphanedFiles();

  for (const [index, sample] of SAMPLE_DRIVES.entries()) {
    const { drive, points } = createSampleDrive(sample, index, clock.getTime());
    await database.runTransaction((transaction) =>
      insertFinishedDrive(transaction, drive, points),
    );

    const [, , , , , notes = []] = sample;
    const profile = buildDriveProfile(points, drive.distanceM);
    for (const [noteIndex, note] of notes.entries()) {
      const fraction = (noteIndex + 1) / (notes.length + 1);
      const { lat, lng, t, distanceM } =
        profile[Math.floor(profile.length * fraction)];
      await memoryRepository.addMemory(
        {
          driveId: drive.id,
          lat,
          lng,
          t: new Date(t).toISOString(),
          distanceM,
        },
        { kind: 'note', text: `${note} (sample)` },
        Infinity,
      );
    }
  }
}
