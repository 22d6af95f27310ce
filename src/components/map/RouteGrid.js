// The map without tiles: the route to scale on a grid. Its props are described in adapters/MapView.js.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { chooseScaleLength, createProjection, fitRegion } from '../../domain/walk/mapRegion';
import { listRouteMarkers } from '../../domain/walk/polyline';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSettings } from '../../hooks/useSettings';
import GridLines from './GridLines';
import RouteMarker from './RouteMarker';
import RoutePath, { ROUTE_STROKE_WIDTH } from './RoutePath';
import ScaleBar from './ScaleBar';
import UnknownPosition from './UnknownPosition';

const INITIAL_SIZE = { width: 320, height: 260 };
const MIN_VIEWPORT_SIZE = 48;
const TARGET_SCALE_WIDTH = 80;
// Before the first fix, any region gives the grid its spacing.
const PLACEHOLDER_REGION = fitRegion(null, { latitude: 0, longitude: 0 });

export default function RouteGrid({ polyline, region, position, isPositionConnected, padding }) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const [{ width, height }, handleLayout] = useLayoutSize(INITIAL_SIZE);
  const viewportHeight = Math.max(MIN_VIEWPORT_SIZE, height - padding.top - padding.bottom);
  const { metresPerPoint, projectCoordinate } = useMemo(
    () => createProjection(region ?? PLACEHOLDER_REGION, { width, height: viewportHeight }),
    [region, width, viewportHeight],
  );
  const scaleLength = chooseScaleLength(TARGET_SCALE_WIDTH * metresPerPoint, units);
  const scaleWidth = scaleLength.lengthM / metresPerPoint;
  // The origin is the centre of the viewport, so the layout direction has no effect on the drawing.
  const frame = { x: -width / 2, y: -padding.top - viewportHeight / 2, width, height };
  const gridOrigin = polyline.vertices[0] ?? position ?? PLACEHOLDER_REGION;
  const [tailStart, tailEnd] = isPositionConnected
    ? [polyline.vertices.at(-1), position].map(projectCoordinate)
    : [];

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      testID="route-grid"
      style={[styles.grid, { backgroundColor: colors.background }]}
    >
      <Svg width={width} height={height} viewBox={`${frame.x} ${frame.y} ${width} ${height}`}>
        <GridLines frame={frame} origin={projectCoordinate(gridOrigin)} cellSize={scaleWidth / 2} />
        <RoutePath polyline={polyline} projectCoordinate={projectCoordinate} />
        {tailStart && (
          <Line
            x1={tailStart[0]}
            y1={tailStart[1]}
            x2={tailEnd[0]}
            y2={tailEnd[1]}
            stroke={colors.accent}
            strokeWidth={ROUTE_STROKE_WIDTH}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <View style={[styles.viewport, { top: padding.top, height: viewportHeight }]}>
        {region ? (
          <ScaleBar length={scaleLength} width={scaleWidth} style={styles.scaleBar} />
        ) : (
          <UnknownPosition maxSize={viewportHeight} />
        )}
        {listRouteMarkers(polyline, position, units).map(({ key, coordinate, ...markerProps }) => {
          const [translateX, translateY] = projectCoordinate(coordinate);
          return (
            <View
              key={key}
              style={[styles.marker, { transform: [{ translateX }, { translateY }] }]}
            >
              <RouteMarker {...markerProps} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', inset: 0, overflow: 'hidden' },
  viewport: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { position: 'absolute' },
  scaleBar: { position: 'absolute', end: spacing.lg, bottom: 0 },
});
