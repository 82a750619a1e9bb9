import type { MapStyleElement } from 'react-native-maps';

import { colors } from 'theme';

function colorFeature(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Roads stay grey so that the coloured route is the brightest line on the map. */
export const DARK_BASEMAP_STYLE: MapStyleElement[] = [
  colorFeature('all', 'geometry', colors.mapLand),
  colorFeature('all', 'labels.text.fill', colors.textSecondary),
  colorFeature('all', 'labels.text.stroke', colors.background),
  colorFeature('administrative', 'geometry.stroke', colors.outline),
  colorFeature(
    'administrative.locality',
    'labels.text.fill',
    colors.textPrimary,
  ),
  colorFeature('road', 'geometry', colors.outlineVariant),
  colorFeature('road.highway', 'geometry', colors.outline),
  colorFeature('water', 'geometry', colors.mapWater),
  {
    featureType: 'poi',
    elementType: 'labels',
    stylers: [{ visibility: 'off' }],
  },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];
