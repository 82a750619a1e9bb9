import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AppFrame } from 'App';
import { Sheet } from 'components/feedback/Sheet';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { ADDRESSES } from 'config/addresses';
import { colors, spacing } from 'theme';

import { BillingSection } from './BillingSection';
import { ContentSection } from './ContentSection';
import { DeviceSection } from './DeviceSection';
import { GpsSection } from './GpsSection';
import { ProviderSection } from './ProviderSection';
import type { SetControls, StandIns } from './standIns';
import { useSimulatedGps, type GpsSettings } from './useSimulatedGps';

/** The widest phone; a desktop browser shows the app in a column of this width. */
const MAX_APP_WIDTH = 440;

interface Props {
  standIns: StandIns;
  children: ReactNode;
}

function describeDemoData(): string {
  if (!ADDRESSES.routerUrl) return 'Demo routes, not real roads';
  return ADDRESSES.bumpSourceUrl
    ? 'Development panel'
    : 'Real roads, demo speed bumps';
}

function DevelopmentFrame({
  standIns: initialStandIns,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [gps, setGps] = useState<GpsSettings>({
    speedKmh: initialStandIns.initialSpeedKmh ?? 0,
    timeFactor: 1,
  });
  const [closedRoadId, setClosedRoadId] = useState<string | null>(null);
  const [standIns, setStandIns] = useState(initialStandIns);
  const { device, roadCatalog } = standIns;
  useSimulatedGps(device, gps);

  const setControls: SetControls = (controls, changes) => {
    Object.assign(controls, changes);
    setStandIns({ ...standIns });
  };

  function closeRoad(roadId: string | null): void {
    setControls(roadCatalog.controls, { closedRoadId: roadId });
    setClosedRoadId(roadId);
  }

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <Touchable
        aria-label='Open the development panel'
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name='construct-outline' size={12} color='textSecondary' />
        <AppText
          variant='caption'
          color='textSecondary'
          allowFontScaling={false}
        >
          {describeDemoData()}
        </AppText>
      </Touchable>
      {/* The app treats its roads as constant, so a closure remounts it. */}
      <View key={closedRoadId} style={styles.app}>
        {children}
      </View>
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Sheet title='Development panel' onDismiss={() => setIsOpen(false)}>
            {device && <GpsSection settings={gps} onChange={setGps} />}
            <BillingSection standIns={standIns} setControls={setControls} />
            <ProviderSection standIns={standIns} setControls={setControls} />
            {device && (
              <DeviceSection device={device} setControls={setControls} />
            )}
            <ContentSection
              roadCatalog={roadCatalog}
              onClosedRoadChange={closeRoad}
            />
          </Sheet>
        </View>
      )}
    </View>
  );
}

export function createDevelopmentFrame(standIns: StandIns): AppFrame {
  return function Frame({ children }) {
    return <DevelopmentFrame standIns={standIns}>{children}</DevelopmentFrame>;
  };
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    // Dragging selected text in a browser would interrupt a slider or a swipe.
    userSelect: 'none',
  },
  handle: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.lineCasing,
  },
  app: { flex: 1 },
});
