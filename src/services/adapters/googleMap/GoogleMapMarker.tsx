import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { Coordinate } from 'domain/geometry/coordinate';
import type { MapViewMarker } from 'services/interfaces/mapView';

import { toLatLng } from './toLatLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BUMP_IMAGE: number = require('../../../../assets/bump-dot.png');

/** Long enough for a symbol's text and icon to draw. */
const SYMBOL_DRAW_MS = 500;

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
      {/* The native marker takes its size from its child views, so view flattening would clip or shift the symbol. */}
      <View collapsable={false}>{marker.symbol}</View>
    </Marker>
  );
}

export function GoogleMapBump({
  coordinate,
}: {
  coordinate: Coordinate;
}): ReactElement {
  // Android has no `icon`. iOS wraps an `image` in a view, and ignores an initial tracksViewChanges of false.
  const source =
    Platform.OS === 'android' ? { image: BUMP_IMAGE } : { icon: BUMP_IMAGE };
  return (
    <Marker
      {...source}
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      tappable={false}
    />
  );
}
