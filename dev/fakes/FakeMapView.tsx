import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from 'services/interfaces/mapView';

/** Draws nothing but its labelled markers. Tests read the props with `UNSAFE_getByType`. */
export function FakeMapView({ label, markers }: MapViewProps): ReactElement {
  return (
    <View testID='map' aria-label={label}>
      {markers.map(
        (marker) =>
          marker.label && (
            <Pressable
              key={marker.id}
              aria-label={marker.label}
              onPress={marker.onPress}
            />
          ),
      )}
    </View>
  );
}
