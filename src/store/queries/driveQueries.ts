import type { Drive } from 'domain/recording/drive';
import {
  buildDriveTrack,
  type DriveTrack,
} from 'domain/statistics/driveDetail';
import type { PersonalRecord } from 'domain/statistics/records';
import type { TimelineCursor, TimelinePage } from 'domain/statistics/timeline';
import {
  summarizeYears,
  type PeriodTotals,
  type YearTotals,
} from 'domain/statistics/totals';

import { storageApi } from './storageApi';

export interface Breakdowns {
  years: YearTotals[];
  records: PersonalRecord[];
}

export const {
  useLoadTimelineInfiniteQuery,
  useLoadLifetimeTotalsQuery,
  useLoadBreakdownsQuery,
  useFindDriveQuery,
  useLoadDriveTrackQuery,
  useRenameDriveMutation,
  useDeleteDriveMutation,
} = storageApi.injectEndpoints({
  endpoints: (build) => ({
    loadTimeline: build.infiniteQuery<
      TimelinePage,
      void,
      TimelineCursor | null
    >({
      query:
        ({ pageParam }) =>
        ({ driveRepository }) =>
          driveRepository.loadTimelinePage(pageParam),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
      },
      providesTags: ['Drives', 'Memories'],
    }),
    loadLifetimeTotals: build.query<PeriodTotals, void>({
      query:
        () =>
        ({ driveRepository }) =>
          driveRepository.loadLifetimeTotals(),
      providesTags: ['Drives'],
    }),
    loadBreakdowns: build.query<Breakdowns, void>({
      query:
        () =>
        async ({ driveRepository }) => ({
          years: summarizeYears(await driveRepository.listMonthTotals()),
          records: await driveRepository.listRecords(),
        }),
      providesTags: ['Drives'],
    }),
    findDrive: build.query<Drive | null, string>({
      query:
        (driveId) =>
        ({ driveRepository }) =>
          driveRepository.findDrive(driveId),
      providesTags: ['Drives'],
      keepUnusedDataFor: 0,
    }),
    // A finished drive's track never changes, so no tag reloads it.
    loadDriveTrack: build.query<DriveTrack, Pick<Drive, 'id' | 'distanceM'>>({
      query:
        ({ id, distanceM }) =>
        async ({ driveRepository }) =>
          buildDriveTrack(await driveRepository.loadTrackPoints(id), distanceM),
      keepUnusedDataFor: 0,
    }),
    renameDrive: build.mutation<null, Pick<Drive, 'id' | 'name'>>({
      query:
        ({ id, name }) =>
        ({ driveRepository }) =>
          driveRepository.renameDrive(id, name),
      invalidatesTags: ['Drives'],
    }),
    deleteDrive: build.mutation<null, string>({
      query:
        (driveId) =>
        async ({ driveRepository, memoryRepository }) => {
          await driveRepository.deleteDrive(driveId);
          await memoryRepository.deleteOrphanedFiles();
        },
      invalidatesTags: ['Drives', 'Memories'],
    }),
  }),
});
