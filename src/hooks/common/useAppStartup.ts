import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { verifyEntitlement } from 'store/actions/entitlementActions';
import { loadStartupState } from 'store/actions/startupActions';
import { clockChecked } from 'store/slices/tierSlice';
import { FONT_ASSETS } from 'theme/fonts';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** How soon the daily count resets after midnight while the app stays open. */
const CLOCK_CHECK_INTERVAL_MS = 60_000;

interface AppStartup {
  status: 'loading' | 'failed' | 'ready';
  retry(): void;
}

export function useAppStartup(): AppStartup {
  const dispatch = useAppDispatch();
  const { system, clock, gpxFiles } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const storeStatus = useAppSelector((state) => state.session.startup);
  const status = areFontsLoaded || fontError ? storeStatus : 'loading';

  useEffect(() => {
    void dispatch(loadStartupState());
    // The app that received an export may read it long after the share sheet closes.
    gpxFiles
      .deleteExports()
      .catch((error: unknown) =>
        console.warn('Deleting exported GPX files failed', error),
      );
  }, [dispatch, gpxFiles]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
    if (status !== 'ready') return;
    const timer = setInterval(
      () => dispatch(clockChecked(clock.getTime())),
      CLOCK_CHECK_INTERVAL_MS,
    );
    const unsubscribe = system.subscribeToForeground(
      () => void dispatch(verifyEntitlement()),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [status, dispatch, system, clock]);

  return { status, retry: () => void dispatch(loadStartupState()) };
}
