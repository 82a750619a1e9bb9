import { useNavigation } from '@react-navigation/native';

import {
  groupPagesByMonth,
  type TimelineMonth,
} from 'domain/statistics/timeline';
import type { PeriodTotals } from 'domain/statistics/totals';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import {
  useLoadLifetimeTotalsQuery,
  useLoadTimelineInfiniteQuery,
} from 'store/queries/driveQueries';

interface DriveTimeline {
  months: TimelineMonth[];
  totals: PeriodTotals | undefined;
  isLoading: boolean;
  /** A read failed. `months` still holds the pages that were loaded before. */
  hasFailed: boolean;
  loadNextPage(): void;
  retry(): void;
  openDrive(driveId: string): void;
  openRecord(): void;
}

export function useDriveTimeline(): DriveTimeline {
  const navigation = useNavigation();
  const { openMenuScreen } = useMenuNavigation();
  const timeline = useLoadTimelineInfiniteQuery();
  const totals = useLoadLifetimeTotalsQuery();
  const pages = timeline.data?.pages;

  return {
    months: groupPagesByMonth(pages ?? []),
    totals: totals.data,
    isLoading: !pages && !timeline.isError,
    hasFailed: timeline.isError,
    loadNextPage() {
      if (timeline.hasNextPage && !timeline.isError)
        void timeline.fetchNextPage();
    },
    retry() {
      void totals.refetch();
      void (timeline.isFetchNextPageError
        ? timeline.fetchNextPage()
        : timeline.refetch());
    },
    openDrive: (driveId) => navigation.navigate('DriveDetail', { driveId }),
    openRecord: () => openMenuScreen('Record'),
  };
}
