// The route on Apple Maps or Google Maps. Its props are described in MapView.js.
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { Marker, Polyline } from 'react-native-maps';
import RouteGrid from '../components/map/RouteGrid';
import RouteMarker from '../components/map/RouteMarker';
import { ROUTE_STROKE_WIDTH } from '../components/map/RoutePath';
import { useTheme } from '../context/ThemeContext';
import { listRouteMarkers, listSegments } from '../domain/walk/polyline';
import { useSettings } from '../hooks/useSettings';

const CAMERA_ANIMATION_MS = 400;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function toCoordinate({ latitude, longitude }) {
  return { latitude, longitude };
}

export default function TileMap({ isPanned, onPan, ...routeProps }) {
  const { polyline, region, position, isPositionConnected, padding } = routeProps;
  const { colors, isDark } = useTheme();
  const { units } = useSettings();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  // Apple Maps does not report that its tiles have loaded.
  const [hasLoadedTiles, setHasLoadedTiles] = useState(Platform.OS === 'ios');
  const segments = useMemo(
    () => listSegments(polyline).map((segment) => segment.map(toCoordinate)),
    [polyline],
  );
  const lines = isPositionConnected
    ? [...segments, [polyline.vertices.at(-1), position].map(toCoordinate)]
    : segments;

  // Google Maps throws on a camera move before its layout, and delays onMapLoaded while it moves.
  const shouldMoveCamera = isReady && hasLoadedTiles && !isPanned;
  useEffect(() => {
    if (shouldMoveCamera) mapRef.current.animateToRegion(region, CAMERA_ANIMATION_MS);
  }, [shouldMoveCamera, region]);

  return (
    <>
      <View style={styles.frame}>
        <NativeMap
          ref={mapRef}
          style={styles.map}
          initialRegion={region}
          // On Android, a padding update before the map is ready dereferences null.
          mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
          userInterfaceStyle={isDark ? 'dark' : 'light'}
          scrollEnabled={Boolean(onPan)}
          zoomEnabled={Boolean(onPan)}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onPanDrag={onPan}
          onMapReady={() => setIsReady(true)}
          onMapLoaded={() => setHasLoadedTiles(true)}
        >
          {lines.map((coordinates, index) => (
            <Polyline
              key={index}
              coordinates={coordinates}
              strokeColor={colors.accent}
              strokeWidth={ROUTE_STROKE_WIDTH}
              lineCap="round"
              lineJoin="round"
            />
          ))}
          {listRouteMarkers(polyline, position, units).map(
            ({ key, coordinate, ...markerProps }) => (
              <Marker key={key} coordinate={toCoordinate(coordinate)} anchor={CENTRE_ANCHOR}>
                <RouteMarker {...markerProps} />
              </Marker>
            ),
          )}
        </NativeMap>
      </View>
      {!hasLoadedTiles && <RouteGrid {...routeProps} />}
    </>
  );
}

// react-native-maps has no right-to-left layout.
const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, direction: 'ltr' },
  map: { flex: 1 },
});
