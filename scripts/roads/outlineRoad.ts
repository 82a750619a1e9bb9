import { encodePolyline } from 'domain/geometry/polyline';
import type { Road } from 'domain/roads/road';

import type { PackSource, RoadSource } from './packSource';

/** The road with straight edges between its landmarks, and their heights. */
export function buildOutlineRoad(packId: string, source: RoadSource): Road {
  const landmarks = source.landmarks.map(
    ({ name, lat, lng, elevationM, distanceKm }) => ({
      name,
      lat,
      lng,
      elevationM,
      distanceKm,
    }),
  );
  const positions = landmarks.map(({ lat, lng }) => ({ lat, lng }));
  return {
    id: source.id,
    packId,
    name: source.name,
    region: source.region,
    lengthKm: source.lengthKm,
    tags: source.tags,
    description: source.description,
    season: source.season,
    tolls: source.tolls,
    start: positions[0],
    end: positions[positions.length - 1],
    lineKind: 'outline',
    polyline: encodePolyline(positions),
    elevations: landmarks.map(({ elevationM }) => elevationM),
    landmarks,
    freeInPack: source.freeInPack,
    cyclistBusy: source.cyclistBusy,
    status: source.closureNote ? 'closed' : 'open',
    closureNote: source.closureNote,
  };
}

export function buildOutlineRoads(packs: readonly PackSource[]): Road[] {
  return packs.flatMap((pack) =>
    pack.roads.map((source) => buildOutlineRoad(pack.id, source)),
  );
}
