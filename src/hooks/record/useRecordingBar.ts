import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

import { useMenuNavigation } from 'hooks/common/useMenuNavigation';

import { useLiveRecording, type LiveRecording } from './useLiveRecording';

/** Add memory sits above Record, so its back button already returns there. */
const SCREENS_WITHOUT_BAR = ['Record', 'AddMemory'];

interface RecordingBarState {
  /** Null while the bar is hidden. */
  recording: LiveRecording | null;
  openRecord(): void;
}

export function useRecordingBar(): RecordingBarState {
  const { openMenuScreen } = useMenuNavigation();
  // The bar is outside every navigator, so it asks the container for the current screen.
  const container = use(NavigationContainerRefContext)!;
  const screenName = useSyncExternalStore(
    (listener) => container.addListener('state', listener),
    () => container.getCurrentRoute()?.name ?? '',
  );
  const isShown = !SCREENS_WITHOUT_BAR.includes(screenName);
  const recording = useLiveRecording(isShown);
  return {
    recording: isShown ? recording : null,
    openRecord: () => openMenuScreen('Record'),
  };
}
