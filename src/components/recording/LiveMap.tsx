import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMap, type MapMarker } from 'components/map/AppMap';
import {
  computeCameraBox,
  createPointMarkers,
} from 'components/map/mapOverlays';
import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { IconDisc } from 'components/ui/IconDisc';
import type { Coordinate } from 'domain/geometry/coordinate';
import type { LiveRecording } from 'hooks/record/useLiveRecording';
import { colors, radius, spacing } from 'theme';

import { selectLiveLines } from './liveMapSelectors';
import { RouteProgressPill } from './RouteProgressPill';

/** About half a minute of road in each direction. */
const FOLLOW_RADIUS_M = 700;
const MIN_HEIGHT = 150;
const PROGRESS_PILL_HEIGHT = 36;

interface Props {
  recording: LiveRecording;
  position: Coordinate | null;
  /** Further buttons over the map. */
  children?: ReactNode;
}

export function LiveMap({
  recording,
  position,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [prefersOverview, setPrefersOverview] = useState(false);
  const { snapshot, track, plannedRoute, routeProgress } = recording;
  const lines = selectLiveLines({ track, plannedRoute });

  const isOverview =
    lines.length > 0 && (prefersOverview || !snapshot?.position);
  const cameraBox = isOverview
    ? computeCameraBox(lines.flatMap(({ coordinates }) => coordinates))
    : position && computeCameraBox([position], FOLLOW_RADIUS_M);

  const routeMarkers = plannedRoute
    ? createPointMarkers(
        { start: plannedRoute.start, finish: plannedRoute.finish },
        t,
      )
    : [];
  const positionMarkers: MapMarker[] = position
    ? [
        {
          id: 'position',
          kind: 'position',
          coordinate: position,
          label: t('recording.map.position'),
        },
      ]
    : [];

  return (
    <View style={styles.frame}>
      {cameraBox ? (
        <View style={StyleSheet.absoluteFill}>
          <AppMap
            label={t('recording.map.label')}
            contentKey={plannedRoute?.id}
            cameraBox={cameraBox}
            insets={{
              top: routeProgress ? PROGRESS_PILL_HEIGHT : 0,
              bottom: 0,
            }}
            lines={lines}
            markers={[...routeMarkers, ...positionMarkers]}
          />
        </View>
      ) : (
        <View style={styles.placeholder}>
          <IconDisc icon='navigate' size={48} />
          <AppText color='textSecondary' isCentered>
            {t(snapshot ? 'recording.map.waiting' : 'recording.map.empty')}
          </AppText>
        </View>
      )}
      <View style={styles.progress}>
        {routeProgress && <RouteProgressPill {...routeProgress} />}
      </View>
      <View style={styles.buttons}>
        {snapshot?.position && lines.length > 0 && (
          <IconButton
            isLarge
            isFloating
            icon={prefersOverview ? 'locate' : 'expand'}
            label={t(
              prefersOverview
                ? 'recording.map.follow'
                : 'recording.map.showAll',
            )}
            onPress={() => setPrefersOverview(!prefersOverview)}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    borderRadius: radius.lg,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  progress: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  // The bottom left corner stays clear for the map provider's logo.
  buttons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
