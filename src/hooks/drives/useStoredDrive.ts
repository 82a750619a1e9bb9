import { skipToken } from '@reduxjs/toolkit/query';

import type { Drive } from 'domain/recording/drive';
import type { DriveTrack } from 'domain/statistics/driveDetail';
import {
  useFindDriveQuery,
  useLoadDriveTrackQuery,
} from 'store/queries/driveQueries';
import {
  useListMemoriesQuery,
  type ResolvedMemory,
} from 'store/queries/memoryQueries';

export interface StoredDrive {
  drive: Drive;
  track: DriveTrack;
  memories: ResolvedMemory[];
}

export type StoredDriveState =
  | ({ status: 'ready' } & StoredDrive)
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'failed'; retry(): void };

/** Reads a finished drive with its track and memories. */
export function useStoredDrive(driveId: string): StoredDriveState {
  const driveQuery = useFindDriveQuery(driveId);
  const memoriesQuery = useListMemoriesQuery(driveId);
  const drive = driveQuery.currentData;
  const trackQuery = useLoadDriveTrackQuery(
    drive ? { id: drive.id, distanceM: drive.distanceM } : skipToken,
  );
  const track = trackQuery.currentData;
  const memories = memoriesQuery.currentData;

  const failedQueries = [driveQuery, memoriesQuery, trackQuery].filter(
    ({ isError }) => isError,
  );
  if (failedQueries.length > 0) {
    return {
      status: 'failed',
      retry: () => failedQueries.forEach((query) => void query.refetch()),
    };
  }
  if (drive === null) return { status: 'missing' };
  return drive && track && memories
    ? { status: 'ready', drive, track, memories }
    : { status: 'loading' };
}
