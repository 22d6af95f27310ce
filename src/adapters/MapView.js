/**
 * The device's map, or the grid when there are no tiles. It fills its parent. The props are:
 *
 * - polyline: the route (domain/walk/polyline.js).
 * - region: the area to show (domain/walk/mapRegion.js), or null before the first fix.
 * - tileSource: 'device', or 'none' for the grid.
 * - position: the user's coordinate, or null for a finished route. isPositionConnected joins it to the line.
 * - padding: { top, bottom }, the points that other views cover.
 * - onPan: enables gestures and reports a drag. While isPanned, the map ignores `region`.
 * - renderOverlay({ hasTiles }): draws above the map. hasTiles is whether tiles can be shown.
 */
import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import { Platform } from 'react-native';
import RouteGrid from '../components/map/RouteGrid';
import TileMap from './TileMap';

export default function MapView({ tileSource, renderOverlay, ...mapProps }) {
  const { isInternetReachable } = useNetworkState();
  // Google Maps crashes natively when it is mounted without a key.
  const isConfigured = Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey;
  const shouldShowTiles =
    isConfigured && isInternetReachable && tileSource === 'device' && mapProps.region !== null;

  return (
    <>
      {shouldShowTiles ? <TileMap {...mapProps} /> : <RouteGrid {...mapProps} />}
      {renderOverlay({ hasTiles: isConfigured && isInternetReachable !== false })}
    </>
  );
}
