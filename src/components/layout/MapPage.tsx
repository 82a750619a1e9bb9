import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap, type AppMapProps } from 'components/map/AppMap';
import { colors, radius, sizes, spacing } from 'theme';

import { NavigationButton, type NavigationKind } from './NavigationButton';
import { PageBody, type PageBodyProps } from './PageBody';

interface Props extends PageBodyProps {
  navigationKind: NavigationKind;
  map: Omit<AppMapProps, 'insets'>;
  /** The height that the content needs. The map takes the rest, and never less than about a third of the screen. */
  panelHeight?: number;
  /** Floating controls along the top of the map, after the navigation button. */
  actions?: ReactNode;
  /** Floating content along the bottom of the map. */
  mapFooter?: ReactNode;
  /** Keeps the camera's view clear of the footer. */
  mapFooterHeight?: number;
}

/** A map with floating controls above a panel of content. */
export function MapPage({
  navigationKind,
  map,
  panelHeight = 500,
  actions,
  mapFooter,
  mapFooterHeight = 0,
  ...bodyProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const controlsTop = insets.top + spacing.sm;
  return (
    <View style={styles.page}>
      <View style={styles.map}>
        <AppMap
          {...map}
          insets={{
            top: controlsTop + sizes.touchTarget,
            bottom: radius.xl + mapFooterHeight,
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
  map: { flex: 1, minHeight: '36%' },
  panel: {
    flexShrink: 1,
    marginTop: -radius.xl,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
});
