import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppAdapters } from 'services/interfaces/appAdapters';

import { App, type AppFrame } from './App';
import { createAppRuntime, type AppRuntime } from './createAppRuntime';

/** Synchronous, because Android can run the location task without ever mounting the root component. */
export function startApp(adapters: AppAdapters, Frame?: AppFrame): AppRuntime {
  const runtime = createAppRuntime(adapters);
  void preventAutoHideAsync();
  registerRootComponent(() => <App {...runtime} Frame={Frame} />);
  return runtime;
}
