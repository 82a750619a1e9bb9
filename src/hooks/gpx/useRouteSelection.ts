import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { Route } from 'domain/routes/route';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import { useServices } from 'hooks/common/useServices';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useProGate } from 'hooks/pro/useProGate';
import { useSaveRouteMutation } from 'store/queries/routeQueries';

export interface RouteSelection {
  selectedIds: ReadonlySet<string>;
  isEverySelected: boolean;
  isSaving: boolean;
  toggleRoute(id: string): void;
  toggleAll(): void;
  /** Saves the selected routes and opens the Library. After a failure it can run again without duplicates. */
  saveSelection(): Promise<void>;
}

/** The choice among a file's routes, which starts with all of them. */
export function useRouteSelection(routes: readonly Route[]): RouteSelection {
  const { t } = useTranslation();
  const { system } = useServices();
  const { tier } = useProGate();
  const { openMenuScreen } = useMenuNavigation();
  const [storeRoute] = useSaveRouteMutation();
  const allIds = routes.map(({ id }) => id);
  const [selectedIds, setSelectedIds] = useState(() => new Set(allIds));
  const isEverySelected = selectedIds.size === routes.length;

  function toggleRoute(id: string): void {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }

  const [saveSelection, isSaving] = useSingleFlight(async () => {
    // The Library lists the last saved route first, so reversing keeps the file's order.
    const selectedRoutes = routes
      .filter(({ id }) => selectedIds.has(id))
      .reverse();
    const selectedCount = selectedRoutes.length;
    for (const [savedCount, route] of selectedRoutes.entries()) {
      const { data: outcome } = await storeRoute({ route, tier });
      if (outcome !== 'saved' && outcome !== 'alreadySaved') {
        showToast({
          tone: 'error',
          message: t('gpx.saveFailed', { savedCount, selectedCount }),
        });
        return;
      }
    }
    system.playHaptic();
    showToast({
      tone: 'success',
      message: t('gpx.routesSaved', { count: selectedCount }),
    });
    openMenuScreen('Library');
  });

  return {
    selectedIds,
    isEverySelected,
    isSaving,
    toggleRoute,
    toggleAll: () => setSelectedIds(new Set(isEverySelected ? [] : allIds)),
    saveSelection,
  };
}
