import { screen } from '@testing-library/react-native';

import type { MemoryContent } from 'domain/memories/memory';
import type { Drive, TrackPoint } from 'domain/recording/drive';
import { createServices } from 'services/createServices';

import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { insertFinishedDrive } from '../dev/insertFinishedDrive';
import {
  buildFinishedDrive,
  buildMemoryPin,
  buildStraightTrack,
} from './builders/buildFinishedDrive';
import { openMenuEntry, press, renderApp } from './renderApp';

interface History {
  /** The first has the id "drive-1", and owns the memories. */
  drives?: Partial<Drive>[];
  points?: TrackPoint[];
  memories?: MemoryContent[];
  isPro?: boolean;
}

/** Launches the app on a phone that already holds finished drives. */
export async function renderWithDrives({
  drives = [{ distanceM: 2000 }],
  points = buildStraightTrack(101),
  memories = [],
  isPro = false,
}: History = {}) {
  const adapters = createFakeAdapters();
  const { database, memoryRepository } = createServices(adapters);
  for (const [index, overrides] of drives.entries()) {
    await insertFinishedDrive(
      database,
      buildFinishedDrive({ id: `drive-${index + 1}`, ...overrides }),
      points,
    );
  }
  for (const content of memories) {
    await memoryRepository.addMemory(buildMemoryPin(), content, Infinity);
  }
  return renderApp({ adapters, isPro });
}

export async function openFirstDrive() {
  await openMenuEntry('Drives');
  await press(/^Sunday morning loop/);
  await screen.findByRole('button', { name: 'More actions' });
}
