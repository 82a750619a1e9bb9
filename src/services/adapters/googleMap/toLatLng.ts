import type { LatLng } from 'react-native-maps';

import type { Coordinate } from 'domain/geometry/coordinate';

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}
