// The route line over its glow, inside an Svg. Segments are not connected.
import { line } from 'd3-shape';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { listSegments } from '../../domain/walk/polyline';

export const ROUTE_STROKE_WIDTH = 5;

function RoutePath({ polyline, projectCoordinate }) {
  const { colors } = useTheme();
  const buildPath = line().digits(1);
  const path = listSegments(polyline)
    .map((segment) => buildPath(segment.map(projectCoordinate)))
    .join('');
  if (!path) return null;

  return (
    <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} strokeWidth={ROUTE_STROKE_WIDTH * 3} strokeOpacity={0.14} />
      <Path d={path} strokeWidth={ROUTE_STROKE_WIDTH} testID="route-line" />
    </G>
  );
}

export default memo(RoutePath);
