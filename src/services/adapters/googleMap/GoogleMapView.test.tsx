import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';

import { GoogleMapView } from './GoogleMapView';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View: MockView } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        fitToCoordinates: mockFitToCoordinates,
      }));
      return <MockView testID='map' {...props} />;
    },
    Marker: (props) => <MockView testID='marker' {...props} />,
    Polyline: (props) => <MockView testID='line' {...props} />,
  };
});

const CAMERA_BOX = { south: 46, west: 10, north: 46.5, east: 10.5 };
const POSITION = { lat: 46.2, lng: 10.3 };
const NATIVE_POSITION = { latitude: 46.2, longitude: 10.3 };

function buildLine(id, overrides = {}) {
  const coordinates = [POSITION, { lat: 46.3, lng: 10.4 }];
  return { id, coordinates, color: '#fff', width: 5, zIndex: 1, ...overrides };
}

function buildMap(overrides = {}) {
  return (
    <GoogleMapView
      label='Map'
      mapType='normal'
      cameraBox={CAMERA_BOX}
      insets={{ top: 40, bottom: 20 }}
      lines={[]}
      markers={[]}
      bumps={[]}
      {...overrides}
    />
  );
}

function emitMapEvent(name, nativeEvent = {}) {
  fireEvent(screen.getByTestId('map'), name, { nativeEvent });
}

function renderReadyMap(overrides = {}) {
  render(buildMap(overrides));
  emitMapEvent('layout', { layout: { height: 300 } });
  emitMapEvent('mapReady');
}

const runTimers = () => act(() => jest.runOnlyPendingTimers());
const getDashPattern = () => screen.getByTestId('line').props.lineDashPattern;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  mockFitToCoordinates.mockClear();
  jest.restoreAllMocks();
});

test('sends no padding or camera command before the map is laid out', () => {
  render(buildMap());
  emitMapEvent('mapReady');
  runTimers();
  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('fits the camera box in a later frame than it sets the padding', () => {
  renderReadyMap();
  expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 40 });
  expect(mockFitToCoordinates).not.toHaveBeenCalled();
  runTimers();
  expect(mockFitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 46, longitude: 10 },
    { latitude: 46.5, longitude: 10.5 },
  ]);
});

test('leaves the camera alone when a new box has the same values', () => {
  renderReadyMap();
  runTimers();
  screen.rerender(buildMap({ cameraBox: { ...CAMERA_BOX } }));
  runTimers();
  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});

test.each(['press', 'poiClick'])('reports a %s as a position', (eventName) => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  emitMapEvent(eventName, { coordinate: NATIVE_POSITION });
  expect(onPress).toHaveBeenCalledWith(POSITION);
});

test('ignores a press that bubbles from a marker', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  emitMapEvent('press', {
    action: 'marker-press',
    coordinate: NATIVE_POSITION,
  });
  expect(onPress).not.toHaveBeenCalled();
});

test('stops redrawing a marker once its symbol is drawn', () => {
  renderReadyMap({
    markers: [{ id: 'a', coordinate: POSITION, symbol: <View />, zIndex: 1 }],
  });
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(true);
  runTimers();
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
});

describe('on iOS', () => {
  test('sizes dashes in metres for the camera box', () => {
    renderReadyMap({ lines: [buildLine('a', { isDashed: true })] });
    expect(getDashPattern()).toEqual([1024, 1024]);
  });

  test('keeps a line mounted when another is added', () => {
    renderReadyMap({ lines: [buildLine('a')] });
    const line = screen.getByTestId('line');
    screen.rerender(buildMap({ lines: [buildLine('b'), buildLine('a')] }));
    expect(line).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('sizes dashes in pixels', () => {
    renderReadyMap({ lines: [buildLine('a', { isDashed: true })] });
    const dashLength = 8 * PixelRatio.get();
    expect(getDashPattern()).toEqual([dashLength, dashLength]);
  });

  test('replaces every overlay when one is added', () => {
    renderReadyMap({ lines: [buildLine('a')] });
    const line = screen.getByTestId('line');
    screen.rerender(buildMap({ lines: [buildLine('a')], bumps: [POSITION] }));
    expect(line).not.toBeOnTheScreen();
  });

  test('keeps a line mounted when only its coordinates change', () => {
    renderReadyMap({ lines: [buildLine('a')] });
    const line = screen.getByTestId('line');
    const coordinates = [POSITION, { lat: 47, lng: 11 }];
    screen.rerender(buildMap({ lines: [buildLine('a', { coordinates })] }));
    expect(line).toBeOnTheScreen();
  });

  test('remounts a map that reports ready for the second time', () => {
    renderReadyMap();
    const map = screen.getByTestId('map');
    emitMapEvent('mapReady');
    expect(map).not.toBeOnTheScreen();
  });
});
