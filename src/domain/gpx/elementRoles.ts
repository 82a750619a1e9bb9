import { GAP_ELEMENT } from './gpxFormat';

/** The meaning of an element, which depends on its local name and on its parent's role. */
export type ElementRole =
  | 'document'
  | 'gpx'
  | 'metadata'
  | 'documentName'
  | 'waypoint'
  | 'track'
  | 'route'
  | 'pathName'
  | 'segment'
  | 'point'
  | 'pointExtension'
  | 'gap'
  | 'elevation'
  | 'time'
  | 'speed'
  | 'ignored';

/** By parent role, then by local name. `*` matches any other name. */
const CHILD_ROLES = new Map(
  Object.entries({
    document: { gpx: 'gpx' },
    gpx: {
      metadata: 'metadata',
      name: 'documentName',
      wpt: 'waypoint',
      trk: 'track',
      rte: 'route',
    },
    metadata: { name: 'documentName' },
    track: { name: 'pathName', trkseg: 'segment', trkpt: 'point' },
    segment: { trkpt: 'point' },
    route: { name: 'pathName', rtept: 'point' },
    point: {
      ele: 'elevation',
      time: 'time',
      speed: 'speed',
      extensions: 'pointExtension',
    },
    // Garmin's `rpt` elements hold the road geometry between two `rtept` elements.
    pointExtension: {
      rpt: 'point',
      speed: 'speed',
      [GAP_ELEMENT]: 'gap',
      '*': 'pointExtension',
    },
  } satisfies Partial<Record<ElementRole, Record<string, ElementRole>>>).map(
    ([role, childRoles]) => [
      role,
      new Map<string, ElementRole>(Object.entries(childRoles)),
    ],
  ),
);

export function resolveRole(
  parentRole: ElementRole,
  qualifiedName: string,
): ElementRole {
  const childRoles = CHILD_ROLES.get(parentRole);
  if (!childRoles) return 'ignored';
  return (
    childRoles.get(qualifiedName) ??
    childRoles.get(qualifiedName.slice(qualifiedName.indexOf(':') + 1)) ??
    childRoles.get('*') ??
    'ignored'
  );
}
