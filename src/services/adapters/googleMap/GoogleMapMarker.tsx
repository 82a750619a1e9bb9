import { useEffect, useState, type ReactElement } from 'react';
import { Marker, type LatLng } from 'react-native-maps';

import type { Coordinate } from 'domain/geometry/coordinate';
import type { MapViewMarker } from 'services/interfaces/mapView';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Long enough for a symbol's text and icon to draw. */
const SYMBOL_DRAW_MS = 500;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function GoogleMapMarker({
  marker,
}: {
  marker: MapViewMarker;
}): ReactElement {
  // While tracksViewChanges is true, the map redraws the symbol on every frame.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), SYMBOL_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      rotation={marker.rotation ?? 0}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      tappable={marker.onPress !== undefined}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
    >
      {marker.symbol}
    </Marker>
  );
}
