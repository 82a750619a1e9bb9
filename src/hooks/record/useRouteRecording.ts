import { useTranslation } from 'react-i18next';

import type { Route } from 'domain/routes/route';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import { useSheets } from 'hooks/common/useSheets';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import {
  plannedRouteChosen,
  selectHasActiveDrive,
} from 'store/slices/recordingSlice';

import { useRecordingCommands } from './useRecordingCommands';

export interface RouteRecording {
  /** Opens Record and starts a drive that follows `route`. Asks before it ends another drive. */
  recordRoute(route: Route): Promise<void>;
}

export function useRouteRecording(): RouteRecording {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openMenuScreen } = useMenuNavigation();
  const { confirmAction } = useSheets();
  const commands = useRecordingCommands();
  const hasActiveDrive = useAppSelector(selectHasActiveDrive);
  const plannedPolyline = useAppSelector(
    (state) => state.recording.plannedRoute?.polyline,
  );

  async function finishActiveDrive(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('recording.route.replaceTitle'),
      message: t('recording.route.replaceMessage'),
      confirmLabel: t('recording.route.replace'),
      icon: 'radio-button-on',
    });
    return isConfirmed && commands.finish();
  }

  const [recordRoute] = useSingleFlight(async (route: Route) => {
    if (hasActiveDrive && plannedPolyline === route.polyline)
      return openMenuScreen('Record');
    if (hasActiveDrive && !(await finishActiveDrive())) return;
    // The choice outlasts a visit to the settings when location is unavailable.
    dispatch(plannedRouteChosen(route));
    openMenuScreen('Record');
    await commands.start(route);
  });

  return { recordRoute };
}
