import type { ReactElement } from 'react';

import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import type {
  MapInsets,
  MapLine,
  MapViewMarker,
} from 'services/interfaces/mapView';
import { selectMapType } from 'store/slices/sessionSlice';

import {
  MarkerSymbol,
  type MarkerCaption,
  type MarkerKind,
} from './MarkerSymbol';

export interface MapMarker extends Omit<MapViewMarker, 'symbol' | 'zIndex'> {
  kind: MarkerKind;
  number?: number;
  caption?: MarkerCaption;
}

export interface AppMapProps {
  label: string;
  /** The map moves to show this box whenever its values or `cameraRevision` change. */
  cameraBox: BoundingBox;
  cameraRevision?: number;
  /** A new value remounts the map. Change it with the route: iOS crashes when many overlays are swapped at once. */
  contentKey?: string;
  insets?: MapInsets;
  lines?: MapLine[];
  markers?: MapMarker[];
  bumps?: Coordinate[];
  onPress?: (coordinate: Coordinate) => void;
}

/** Each dot is a native view. The count that the user reads is not capped. */
const MAX_BUMP_DOTS = 200;

const MARKER_Z_INDEXES: Record<MarkerKind, number> = {
  arrow: 1,
  landmark: 2,
  passThrough: 3,
  finish: 4,
  start: 5,
  photo: 6,
  video: 6,
  note: 6,
  position: 7,
};

/** Fills its parent with the map that the entry point supplied, in the user's map type. */
export function AppMap({
  contentKey,
  insets = { top: 0, bottom: 0 },
  lines = [],
  markers = [],
  bumps = [],
  ...viewProps
}: AppMapProps): ReactElement {
  const { MapView } = useServices();
  const mapType = useAppSelector(selectMapType);
  const bumpStride = Math.ceil(bumps.length / MAX_BUMP_DOTS);
  return (
    <MapView
      key={contentKey}
      {...viewProps}
      mapType={mapType}
      insets={insets}
      lines={lines}
      markers={markers.map(({ kind, number, caption, ...marker }) => ({
        ...marker,
        zIndex: MARKER_Z_INDEXES[kind],
        symbol: <MarkerSymbol kind={kind} number={number} caption={caption} />,
      }))}
      bumps={bumps.filter((_bump, index) => index % bumpStride === 0)}
    />
  );
}
