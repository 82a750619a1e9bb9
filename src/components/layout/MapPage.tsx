import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap, type AppMapProps } from 'components/map/AppMap';
import type { MapInsets } from 'services/interfaces/mapView';
import { colors, radius, spacing } from 'theme';

import { NavigationButton, type NavigationKind } from './NavigationButton';
import { PageBody, type PageBodyProps } from './PageBody';

const MIN_MAP_HEIGHT = 250;

interface Props extends PageBodyProps {
  navigationKind: NavigationKind;
  map: Omit<AppMapProps, 'insets'>;
  /** The height that the content needs. The map takes the rest, and at least MIN_MAP_HEIGHT. */
  panelHeight?: number;
  /** Floating controls along the top of the map, after the navigation button. */
  actions?: ReactNode;
  /** Floating content along the bottom of the map. */
  mapFooter?: ReactNode;
  /** Space that the camera leaves for the floating content. The default suits buttons in the corners. */
  mapClearance?: MapInsets;
}

/** A map with floating controls above a panel of content. */
export function MapPage({
  navigationKind,
  map,
  panelHeight = 500,
  actions,
  mapFooter,
  mapClearance = { top: spacing.lg, bottom: spacing.sm },
  ...bodyProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const controlsTop = insets.top + spacing.sm;
  return (
    <View style={styles.page}>
      <View style={{ flex: 1, minHeight: MIN_MAP_HEIGHT + insets.top }}>
        <AppMap
          {...map}
          insets={{
            top: controlsTop + mapClearance.top,
            bottom: radius.xl + mapClearance.bottom,
          }}
        />
        <View style={[styles.controls, { top: controlsTop }]}>
          <NavigationButton kind={navigationKind} isFloating />
          <View style={styles.actions}>{actions}</View>
        </View>
        <View style={[styles.controls, styles.mapFooter]}>{mapFooter}</View>
      </View>
      <View
        style={[
          styles.panel,
          { height: panelHeight * fontScale + insets.bottom },
        ]}
      >
        <PageBody {...bodyProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Google's logo sits at the bottom left and must stay visible.
  mapFooter: {
    bottom: radius.xl + spacing.md,
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
  },

  panel: {
    flexShrink: 1,
    marginTop: -radius.xl,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
});
