import {
  Fragment,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { CAMERA_MARGIN, type MapViewProps } from 'services/interfaces/mapView';

import { DARK_BASEMAP_STYLE } from './darkBasemapStyle';
import { computeDashLength, GoogleMapLine } from './GoogleMapLine';
import { GoogleMapBump, GoogleMapMarker } from './GoogleMapMarker';
import { toLatLng } from './toLatLng';

const EDGE_PADDING = {
  top: CAMERA_MARGIN,
  right: CAMERA_MARGIN,
  bottom: CAMERA_MARGIN,
  left: CAMERA_MARGIN,
};

/** Android runs a command before the props of the same frame, and a new mapPadding cancels a camera animation. */
const CAMERA_DELAY_MS = 100;

/**
 * Android loses track of an overlay when another is inserted before it, and can then never remove it.
 * A key that changes with the set of overlays replaces them all, so that each one is appended.
 */
function createOverlayKey({ lines, markers, bumps }: MapViewProps): string {
  if (Platform.OS !== 'android') return '';
  return [...lines, ...markers].map(({ id }) => id).join() + bumps.length;
}

interface Props extends MapViewProps {
  /** The native map was detached from the window and has been recreated. */
  onRecreate: () => void;
}

function NativeMap(props: Props): ReactElement {
  const { label, mapType, cameraBox, cameraRevision, insets } = props;
  const { lines, markers, bumps, onPress, onRecreate } = props;
  const { south, west, north, east } = cameraBox;
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Padding and camera calls are ignored until the native map is ready and laid out.
  const isReady = isMapReady && hasSize;
  const dashLength = computeDashLength(cameraBox);

  useEffect(() => {
    if (!isReady) return;
    const corners = [
      toLatLng({ lat: south, lng: west }),
      toLatLng({ lat: north, lng: east }),
    ];
    const timer = setTimeout(
      () =>
        mapRef.current?.fitToCoordinates(corners, {
          edgePadding: EDGE_PADDING,
          animated: true,
        }),
      CAMERA_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isReady, south, west, north, east, cameraRevision]);

  function reportPress({ latitude, longitude }: LatLng): void {
    onPress?.({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      mapType={mapType === 'normal' ? 'standard' : mapType}
      userInterfaceStyle='dark'
      customMapStyle={mapType === 'normal' ? DARK_BASEMAP_STYLE : []}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={isMapReady ? onRecreate : () => setIsMapReady(true)}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          reportPress(nativeEvent.coordinate);
      }}
      // A tap on the label of a point of interest does not reach onPress.
      onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
    >
      <Fragment key={createOverlayKey(props)}>
        {lines.map((line) => (
          <GoogleMapLine key={line.id} {...line} dashLength={dashLength} />
        ))}
        {markers.map((marker) => (
          <GoogleMapMarker key={marker.id} marker={marker} />
        ))}
        {bumps.map((bump, index) => (
          <GoogleMapBump key={index} coordinate={bump} />
        ))}
      </Fragment>
    </MapView>
  );
}

/**
 * When its screen is shown again, Android recreates the map with each line's first coordinates and
 * with overlays that were removed in between. The map is then remounted.
 */
export function GoogleMapView(props: MapViewProps): ReactElement {
  const [mountCount, setMountCount] = useState(1);
  return (
    <NativeMap
      key={mountCount}
      {...props}
      onRecreate={() => setMountCount(mountCount + 1)}
    />
  );
}
