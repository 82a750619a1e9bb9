import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import {
  CAMERA_MARGIN,
  type MapLine,
  type MapViewProps,
} from 'services/interfaces/mapView';

import { DARK_BASEMAP_STYLE } from './darkBasemapStyle';
import { CENTER_ANCHOR, GoogleMapMarker, toLatLng } from './GoogleMapMarker';

const BUMP_IMAGE: number = require('../../../../assets/bump-dot.png');
const DASH_PATTERN = [12, 12];
const EDGE_PADDING = {
  top: CAMERA_MARGIN,
  right: CAMERA_MARGIN,
  bottom: CAMERA_MARGIN,
  left: CAMERA_MARGIN,
};

function GoogleMapLine({
  coordinates,
  color,
  width,
  isDashed,
  zIndex,
}: MapLine): ReactElement {
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      lineCap='round'
      lineJoin='round'
      zIndex={zIndex}
    />
  );
}

export function GoogleMapView({
  label,
  mapType,
  cameraBox: { south, west, north, east },
  cameraRevision,
  insets,
  lines,
  markers,
  bumps,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Padding and camera calls are ignored until the native map is ready and laid out.
  const isReady = isMapReady && hasSize;

  useEffect(() => {
    if (!isReady) return;
    const corners = [
      toLatLng({ lat: south, lng: west }),
      toLatLng({ lat: north, lng: east }),
    ];
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: EDGE_PADDING,
      animated: true,
    });
  }, [isReady, south, west, north, east, cameraRevision]);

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
      onMapReady={() => setIsMapReady(true)}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action === 'marker-press') return;
        onPress?.({
          lat: nativeEvent.coordinate.latitude,
          lng: nativeEvent.coordinate.longitude,
        });
      }}
    >
      {lines.map((line) => (
        <GoogleMapLine key={line.id} {...line} />
      ))}
      {markers.map((marker) => (
        <GoogleMapMarker key={marker.id} marker={marker} />
      ))}
      {bumps.map((bump, index) => (
        <Marker
          key={`bump-${index}`}
          coordinate={toLatLng(bump)}
          image={BUMP_IMAGE}
          anchor={CENTER_ANCHOR}
          tracksViewChanges={false}
          tappable={false}
        />
      ))}
    </MapView>
  );
}
