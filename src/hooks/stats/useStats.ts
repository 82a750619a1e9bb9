import { useNavigation } from '@react-navigation/native';

import type { PeriodTotals } from 'domain/statistics/totals';
import { hasFeature } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import {
  useLoadBreakdownsQuery,
  useLoadLifetimeTotalsQuery,
  type Breakdowns,
} from 'store/queries/driveQueries';
import { selectTier } from 'store/slices/tierSlice';

interface Stats {
  /** Undefined while loading, like `breakdowns`. */
  totals: PeriodTotals | undefined;
  breakdowns: Breakdowns | undefined;
  isLocked: boolean;
  hasFailed: boolean;
  retry(): void;
  openDrive(driveId: string): void;
  openRecord(): void;
}

export function useStats(): Stats {
  const navigation = useNavigation();
  const { openMenuScreen } = useMenuNavigation();
  const isLocked = !hasFeature(
    useAppSelector(selectTier),
    'recordsAndBreakdowns',
  );
  const totals = useLoadLifetimeTotalsQuery();
  const breakdowns = useLoadBreakdownsQuery(undefined, { skip: isLocked });

  return {
    totals: totals.data,
    breakdowns: breakdowns.currentData,
    isLocked,
    hasFailed: totals.isError || breakdowns.isError,
    retry() {
      void totals.refetch();
      if (!isLocked) void breakdowns.refetch();
    },
    openDrive: (driveId) => navigation.navigate('DriveDetail', { driveId }),
    openRecord: () => openMenuScreen('Record'),
  };
}
