import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPage } from 'components/layout/MapPage';
import { CurvatureLegend } from 'components/map/CurvatureLegend';
import {
  computeCameraBox,
  createCurvatureLines,
  createDirectionArrows,
  createPointMarkers,
} from 'components/map/mapOverlays';
import { MapTypeButton } from 'components/map/MapTypeButton';
import { AppText } from 'components/ui/AppText';
import { Metric, MetricRow } from 'components/ui/Metric';
import type { Coordinate } from 'domain/geometry/coordinate';
import { countBends } from 'domain/geometry/curvatureRuns';
import { decodePath } from 'domain/geometry/polyline';
import { isGeneratedSource } from 'domain/routes/isGeneratedSource';
import type { Route } from 'domain/routes/route';
import { formatDuration } from 'domain/units/duration';
import { formatNumber } from 'domain/units/unitFormatter';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';

import { RouteNotes } from './RouteNotes';

interface Props {
  route: Route;
  /** Above the figures: a title, or the options of a generation. */
  heading: ReactNode;
  /** Below the heading. */
  banner?: ReactNode;
  /** Below the figures: the route's actions. */
  children: ReactNode;
  footer: ReactNode;
  /** Floating buttons beside the map-type switcher. */
  mapActions?: ReactNode;
  isBumpLookupPending?: boolean;
}

/** What the panel's parts need, in points. */
const PANEL_HEIGHTS = { base: 345, banner: 60, viewpoints: 40 };
const MAP_CLEARANCE = { top: 24, bottom: 28 };
const NO_BUMPS: Coordinate[] = [];

/** The layout that Preview, a saved route and a shared route have in common. */
export function RouteOverview({
  route,
  heading,
  banner,
  children,
  footer,
  mapActions,
  isBumpLookupPending = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const segments = decodePath({
    polyline: route.polyline,
    gapIndexes: route.gapIndexes,
  });
  const line = segments.flat();
  const bendCount = segments.reduce(
    (count, segment) => count + countBends(segment),
    0,
  );
  const ends = {
    start: line[0],
    finish: route.finish && line[line.length - 1],
  };

  return (
    <MapPage
      navigationKind='back'
      panelHeight={
        PANEL_HEIGHTS.base +
        (banner ? PANEL_HEIGHTS.banner : 0) +
        (route.scenic ? PANEL_HEIGHTS.viewpoints : 0)
      }
      mapClearance={MAP_CLEARANCE}
      map={{
        label: t('preview.map'),
        contentKey: route.id,
        cameraBox: computeCameraBox(line),
        lines: createCurvatureLines(segments),
        markers: [
          ...createDirectionArrows(segments),
          ...createPointMarkers({ ...ends, via: route.via }, t),
        ],
        bumps: route.bumps ?? NO_BUMPS,
      }}
      actions={
        <>
          <MapTypeButton />
          {mapActions}
        </>
      }
      mapFooter={<CurvatureLegend />}
      footer={footer}
    >
      {heading}
      {banner}
      <MetricRow>
        <Metric
          {...formatDistance(route.distanceM)}
          label={t('preview.distance')}
        />
        {route.durationS !== null && (
          <Metric
            {...formatDuration(route.durationS)}
            label={t('preview.driveTime')}
          />
        )}
        {/* A link carries a simplified line, whose count would differ from the sender's. */}
        {route.source !== 'link' && (
          <Metric value={formatNumber(bendCount)} label={t('preview.bends')} />
        )}
      </MetricRow>
      <RouteNotes route={route} isBumpLookupPending={isBumpLookupPending} />
      {children}
      {isGeneratedSource(route.source) && (
        <AppText variant='caption' color='textSecondary' isCentered>
          {t('common.openStreetMapCredit')}
        </AppText>
      )}
    </MapPage>
  );
}
