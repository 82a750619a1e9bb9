import type { ComponentType, ReactElement } from 'react';

import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import type { MapType } from 'domain/settings/settings';

export interface MapLine {
  id: string;
  /** At least two. */
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
  /** A higher value draws above a lower one. */
  zIndex: number;
}

export interface MapViewMarker {
  /** The symbol is drawn once for each id, so a new symbol needs a new id. */
  id: string;
  coordinate: Coordinate;
  /** Centred on `coordinate`. */
  symbol: ReactElement;
  /** Absent for a decorative marker. */
  label?: string;
  /** Degrees clockwise from north. */
  rotation?: number;
  zIndex: number;
  onPress?: () => void;
}

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  label: string;
  mapType: MapType;
  /** The map moves to show this box whenever its values or `cameraRevision` change. */
  cameraBox: BoundingBox;
  cameraRevision?: number;
  /** The edges that other views cover. */
  insets: MapInsets;
  lines: MapLine[];
  markers: MapViewMarker[];
  bumps: Coordinate[];
  onPress?: (coordinate: Coordinate) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;

/** Points of space between the camera box and the map's visible edges. */
export const CAMERA_MARGIN = 24;
