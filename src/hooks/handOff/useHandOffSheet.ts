import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { showToast } from 'components/feedback/toasts';
import type { Coordinate } from 'domain/geometry/coordinate';
import {
  measureSegments,
  type MeasuredLine,
} from 'domain/geometry/lineMeasure';
import { decodePath } from 'domain/geometry/polyline';
import { getRemainingLegs, planLegs, type Leg } from 'domain/handOff/legs';
import {
  listNavigationApps,
  type NavigationApp,
} from 'domain/handOff/navigationApps';
import { refineLeg } from 'domain/handOff/refineLeg';
import type { Route } from 'domain/routes/route';
import { useServices } from 'hooks/common/useServices';
import { useSingleFlight } from 'hooks/common/useSingleFlight';

/** On a slow connection, the leg opens after this long with the best waypoints found so far. */
const REFINEMENT_TIMEOUT_MS = 2500;

interface AppSelection {
  app: NavigationApp;
  /** Empty for an app that can only lead to the start. */
  legs: Leg[];
  /** The index in `legs` that the main button opens. */
  nextLegIndex: number;
  /** In the order of opening. */
  openedLegIndexes: number[];
}

export interface HandOffSheetModel extends AppSelection {
  apps: NavigationApp[];
  appName: string;
  line: MeasuredLine;
  /** The index in `legs` that is being prepared, or null. */
  openingLegIndex: number | null;
  selectApp(appId: NavigationApp['id']): void;
  openLeg(legIndex: number): void;
  openStart(): void;
}

function createSelection(
  app: NavigationApp,
  route: Route,
  fromDistanceM: number,
): AppSelection {
  const legs =
    app.maxStopCount > 1
      ? getRemainingLegs(planLegs(route, app.maxStopCount), fromDistanceM)
      : [];
  return { app, legs, nextLegIndex: 0, openedLegIndexes: [] };
}

function advanceToNextLeg(selection: AppSelection): AppSelection {
  const lastOpenedIndex = selection.openedLegIndexes.at(-1);
  if (lastOpenedIndex === undefined) return selection;
  return {
    ...selection,
    nextLegIndex: Math.min(lastOpenedIndex + 1, selection.legs.length - 1),
  };
}

export function useHandOffSheet(
  route: Route,
  fromDistanceM: number,
): HandOffSheetModel {
  const { t } = useTranslation();
  const { links, router, system } = useServices();
  const apps = listNavigationApps(
    Platform.OS === 'ios' ? Platform.Version : null,
  );
  const line = measureSegments(decodePath(route));
  const [selection, setSelection] = useState(() =>
    createSelection(apps[0], route, fromDistanceM),
  );
  const [openingLegIndex, setOpeningLegIndex] = useState<number | null>(null);
  const isMountedRef = useRef(false);
  const appName = t(`handOff.apps.${selection.app.id}`);

  // Advancing as soon as a leg opens would let a double tap open the next one.
  useEffect(
    () => system.subscribeToForeground(() => setSelection(advanceToNextLeg)),
    [system],
  );

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function openPositions(positions: Coordinate[]): Promise<void> {
    return links.openUrl(selection.app.buildUrl(positions, route));
  }

  async function openLegAt(legIndex: number): Promise<void> {
    setOpeningLegIndex(legIndex);
    const positions = await refineLeg(selection.legs[legIndex], {
      route,
      line,
      requestRoutes: router.route,
      signal: AbortSignal.timeout(REFINEMENT_TIMEOUT_MS),
    });
    if (!isMountedRef.current) return;
    await openPositions(positions);
    setSelection((current) => ({
      ...current,
      openedLegIndexes: [...current.openedLegIndexes, legIndex],
    }));
  }

  const [runOpening, isOpening] = useSingleFlight(
    (open: () => Promise<void>) => {
      system.playHaptic();
      return open()
        .catch(() =>
          showToast({
            tone: 'error',
            message: t('handOff.openFailed', { app: appName }),
          }),
        )
        .finally(() => setOpeningLegIndex(null));
    },
  );

  return {
    ...selection,
    apps,
    appName,
    line,
    openingLegIndex,
    selectApp(appId) {
      const app = apps.find(({ id }) => id === appId);
      if (!app || app === selection.app || isOpening) return;
      setSelection(createSelection(app, route, fromDistanceM));
    },
    openLeg: (legIndex) => void runOpening(() => openLegAt(legIndex)),
    openStart: () => void runOpening(() => openPositions([line.vertices[0]])),
  };
}
