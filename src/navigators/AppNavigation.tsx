import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from 'components/feedback/SheetHost';
import { RecordingBar } from 'components/recording/RecordingBar';
import { usePendingMemory } from 'hooks/memories/usePendingMemory';
import { useRecorderSync } from 'hooks/record/useRecorderSync';
import { useIncomingUrls } from 'hooks/sharing/useIncomingUrls';
import { HistoryGate } from 'screens/library/HistoryGate';
import { colors } from 'theme';

import { AppStack } from './AppStack';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
  },
};

/** Handles events that can open a screen, so it mounts only once the navigator is ready. */
function NavigationEvents(): null {
  useIncomingUrls();
  useRecorderSync();
  usePendingMemory();
  return null;
}

export function AppNavigation(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <HistoryGate>
          {/* A provider of their own gives the screens no bottom inset while the recording bar covers it. */}
          <SafeAreaProvider>
            <AppStack />
          </SafeAreaProvider>
          {isReady && <RecordingBar />}
          {isReady && <NavigationEvents />}
        </HistoryGate>
      </SheetHost>
    </NavigationContainer>
  );
}
