import type { Coordinate } from 'domain/geometry/coordinate';

export const ROAD_TAGS = [
  'hairpins',
  'sweepers',
  'flowing',
  'singleTrack',
  'steep',
  'highAltitude',
  'coastal',
  'moorland',
  'forest',
  'gorge',
  'desert',
  'lakes',
  'volcanic',
  'openViews',
] as const;

export type RoadTag = (typeof ROAD_TAGS)[number];

export interface Pack {
  id: string;
  name: string;
  order: number;
}

export interface Landmark extends Coordinate {
  name: string;
  elevationM: number;
  /** Distance along the road from its start. */
  distanceKm: number;
}

export interface Road {
  id: string;
  packId: string;
  name: string;
  region: string;
  lengthKm: number;
  tags: RoadTag[];
  description: string;
  season?: string;
  tolls?: string;
  start: Coordinate;
  end: Coordinate;
  /** An `outline` joins the landmarks with straight edges; a `routed` line follows the road. */
  lineKind: 'outline' | 'routed';
  /** Precision 5. */
  polyline: string;
  /** Metres: one value per landmark for an outline, evenly spaced samples for a routed line. */
  elevations: number[];
  landmarks: Landmark[];
  freeInPack: boolean;
  cyclistBusy: boolean;
  status: 'open' | 'closed';
  closureNote?: string;
}
