import { useState, type ReactElement, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapViewProps } from 'services/interfaces/mapView';
import { colors } from 'theme';

import { MapOverlays } from './MapOverlays';
import { ScaleBar } from './ScaleBar';
import {
  fitViewport,
  measureMetersPerPixel,
  unprojectPixel,
  zoomViewport,
  type Size,
  type Viewport,
} from './viewport';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** The stand-in for Google's map: no tiles, but it pans, zooms, takes taps and draws every overlay. */
export function SvgMapView({
  label,
  cameraBox,
  cameraRevision,
  insets,
  onPress,
  ...overlays
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  // The user's movement applies until the app moves the camera, which changes `cameraKey`.
  const [moved, setMoved] = useState<{
    cameraKey: string;
    viewport: Viewport;
  } | null>(null);
  const cameraKey = JSON.stringify([cameraBox, cameraRevision]);
  const fittedViewport = fitViewport(
    cameraBox,
    size ?? { width: 0, height: 0 },
    insets,
  );
  const resolveViewport = (state: typeof moved): Viewport =>
    state?.cameraKey === cameraKey ? state.viewport : fittedViewport;
  const viewport = resolveViewport(moved);

  function moveViewport(update: (current: Viewport) => Viewport): void {
    setMoved((state) => ({
      cameraKey,
      viewport: update(resolveViewport(state)),
    }));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      moveViewport(({ scale, x, y }) => ({
        scale,
        x: x + changeX,
        y: y + changeY,
      })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveViewport((current) =>
        zoomViewport(current, scaleChange, { x: focalX, y: focalY }),
      ),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPress !== undefined)
    .onStart((pixel) => onPress?.(unprojectPixel(viewport, pixel)));

  function zoomByWheel({
    deltaY,
    clientX,
    clientY,
    currentTarget,
  }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const focus = { x: clientX - left, y: clientY - top };
    moveViewport((current) =>
      zoomViewport(
        current,
        2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL),
        focus,
      ),
    );
  }

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
    >
      <View
        testID='map'
        aria-label={label}
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 &&
          setSize({ width: layout.width, height: layout.height })
        }
        // Only the browser sends this event, so React Native's types omit it.
        {...{ onWheel: zoomByWheel }}
      >
        {size && (
          <>
            <MapOverlays {...overlays} viewport={viewport} size={size} />
            <ScaleBar
              metersPerPixel={measureMetersPerPixel(viewport, {
                x: 0,
                y: size.height / 2,
              })}
              bottom={insets.bottom}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: colors.mapLand,
  },
});
