import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { MapViewProps } from 'services/interfaces/mapView';
import { colors } from 'theme';

import { ContourBackdrop } from './ContourBackdrop';
import { projectToPixel, type Size, type Viewport } from './viewport';

/** Side of the box in which a marker's symbol is centred. */
const MARKER_BOX = 300;

interface Props extends Pick<
  MapViewProps,
  'mapType' | 'lines' | 'markers' | 'bumps'
> {
  viewport: Viewport;
  size: Size;
}

export function MapOverlays({
  viewport,
  size,
  mapType,
  lines,
  markers,
  bumps,
}: Props): ReactElement {
  return (
    <>
      <Svg {...size}>
        <ContourBackdrop viewport={viewport} size={size} mapType={mapType} />
        {[...lines]
          .sort((first, second) => first.zIndex - second.zIndex)
          .map(({ id, coordinates, color, width, isDashed }) => (
            <Polyline
              key={id}
              points={coordinates
                .map((coordinate) => projectToPixel(viewport, coordinate))
                .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
                .join(' ')}
              fill='none'
              stroke={color}
              strokeWidth={width}
              strokeDasharray={isDashed ? '5 9' : undefined}
              strokeLinecap='round'
              strokeLinejoin='round'
            />
          ))}
        {bumps
          .map((bump) => projectToPixel(viewport, bump))
          .map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={4.5}
              fill={colors.textPrimary}
              stroke={colors.lineCasing}
              strokeWidth={2}
            />
          ))}
      </Svg>
      {markers.map(
        ({ id, coordinate, symbol, label, rotation = 0, zIndex, onPress }) => {
          const { x, y } = projectToPixel(viewport, coordinate);
          const position = {
            left: x - MARKER_BOX / 2,
            top: y - MARKER_BOX / 2,
            zIndex,
            transform: [{ rotate: `${rotation}deg` }],
          };
          return (
            <View key={id} style={[styles.marker, position]}>
              {onPress ? (
                <Pressable role='button' aria-label={label} onPress={onPress}>
                  {symbol}
                </Pressable>
              ) : (
                <View role='img' aria-label={label} aria-hidden={!label}>
                  {symbol}
                </View>
              )}
            </View>
          );
        },
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX,
    height: MARKER_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
