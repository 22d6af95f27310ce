import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import { Platform } from 'react-native';
import NativeMap from 'react-native-maps';
import { createStore } from 'zustand/vanilla';
import { createCoordinate } from '../../../test/walkPoints';
import { ServicesContext } from '../../context/ServicesContext';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { fitRegion } from '../../domain/walk/mapRegion';
import { EMPTY_POLYLINE, extendPolyline } from '../../domain/walk/polyline';
import MapView from '../MapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MockMap extends Component {
    render() {
      return <View testID="native-map" {...this.props} />;
    }
  }
  MockMap.prototype.animateToRegion = jest.fn();
  return {
    __esModule: true,
    default: MockMap,
    Marker: View,
    Polyline: (props) => <View testID="native-line" {...props} />,
  };
});

const COORDINATES = [0, 100, 300, 400].map((northM) => createCoordinate(northM));
const POINTS = COORDINATES.map((coordinate, index) => ({
  time: `2027-01-13T15:0${index}:00.000Z`,
  ...coordinate,
}));
const POLYLINE = extendPolyline(EMPTY_POLYLINE, POINTS, [POINTS[0].time, POINTS[2].time]);
const REGION = fitRegion(POLYLINE.bounds, null);
const SERVICES = { settings: { store: createStore(() => ({ settings: DEFAULT_SETTINGS })) } };

const isRendered = (testID) =>
  screen.queryByTestId(testID, { includeHiddenElements: true }) !== null;

function renderMap({ isInternetReachable = true, hasGoogleMapsKey = true, ...props } = {}) {
  const renderOverlay = jest.fn();
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  useNetworkState.mockReturnValue({ isInternetReachable });
  render(
    <ServicesContext value={SERVICES}>
      <MapView
        polyline={POLYLINE}
        region={REGION}
        tileSource="device"
        position={null}
        padding={{ top: 0, bottom: 0 }}
        renderOverlay={renderOverlay}
        {...props}
      />
    </ServicesContext>,
  );
  return renderOverlay;
}

beforeEach(() => jest.clearAllMocks());

test('draws one native line for each segment', () => {
  renderMap();
  expect(screen.getAllByTestId('native-line').map(({ props }) => props.coordinates)).toEqual([
    COORDINATES.slice(0, 2),
    COORDINATES.slice(2),
  ]);
});

test.each([{ isInternetReachable: false }, { tileSource: 'none' }, { region: null }])(
  'draws only the grid for %j',
  (options) => {
    renderMap(options);
    expect([isRendered('route-grid'), isRendered('native-map')]).toEqual([true, false]);
  },
);

test('tells the overlay that there are no tiles offline', () => {
  expect(renderMap({ isInternetReachable: false })).toHaveBeenCalledWith({ hasTiles: false });
});

test('mounts the native map without a Google Maps key only on iOS', () => {
  renderMap({ hasGoogleMapsKey: false });
  expect(isRendered('native-map')).toBe(Platform.OS === 'ios');
});

test('keeps the grid on Android until the tiles have loaded', () => {
  renderMap();
  expect(isRendered('route-grid')).toBe(Platform.OS === 'android');
  fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
  expect(isRendered('route-grid')).toBe(false);
});

test.each([
  [false, [[REGION, 400]]],
  [true, []],
])('moves the camera to the region unless isPanned is true: %p', (isPanned, expectedCalls) => {
  renderMap({ isPanned });
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
  expect(NativeMap.prototype.animateToRegion.mock.calls).toEqual(expectedCalls);
});

test('does not move the camera on Android until the tiles have loaded', () => {
  renderMap();
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  expect(NativeMap.prototype.animateToRegion).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
