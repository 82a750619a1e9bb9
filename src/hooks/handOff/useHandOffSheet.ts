import { useEffect, useState } from 'react';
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
import type { Route } from 'domain/routes/route';
import { useServices } from 'hooks/common/useServices';
import { useSingleFlight } from 'hooks/common/useSingleFlight';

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
  const { links, system } = useServices();
  const apps = listNavigationApps(
    Platform.OS === 'ios' ? Platform.Version : null,
  );
  const line = measureSegments(decodePath(route));
  const [selection, setSelection] = useState(() =>
    createSelection(apps[0], route, fromDistanceM),
  );
  const appName = t(`handOff.apps.${selection.app.id}`);

  // Advancing as soon as a leg opens would let a double tap open the next one.
  useEffect(
    () => system.subscribeToForeground(() => setSelection(advanceToNextLeg)),
    [system],
  );

  const [openStops] = useSingleFlight(
    (positions: Coordinate[], openedLegIndexes: number[]) => {
      system.playHaptic();
      return links.openUrl(selection.app.buildUrl(positions, route)).then(
        () => setSelection({ ...selection, openedLegIndexes }),
        () =>
          showToast({
            tone: 'error',
            message: t('handOff.openFailed', { app: appName }),
          }),
      );
    },
  );

  return {
    ...selection,
    apps,
    appName,
    line,
    selectApp(appId) {
      const app = apps.find(({ id }) => id === appId);
      if (app && app !== selection.app) {
        setSelection(createSelection(app, route, fromDistanceM));
      }
    },
    openLeg: (legIndex) =>
      void openStops(
        selection.legs[legIndex].stops.map(({ position }) => position),
        [...selection.openedLegIndexes, legIndex],
      ),
    openStart: () =>
      void openStops([line.vertices[0]], selection.openedLegIndexes),
  };
}
