// One series of a LineChart. It is at most three paths, however many points it has.
import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const DASH_PATTERN = [2, 6];
const DENSE_POINT_COUNT = 60;

function hasValue(point) {
  return point !== undefined && point.y !== null;
}

function isIsolated(point, index, points) {
  return hasValue(point) && !hasValue(points[index - 1]) && !hasValue(points[index + 1]);
}

// A very short segment with round caps is a dot.
function buildDotPath(points) {
  return points.map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}h0.01`).join('');
}

const buildLinePath = line(
  ({ x }) => x,
  ({ y }) => y,
)
  .defined(hasValue)
  .curve(curveMonotoneX)
  .digits(1);

function buildAreaPath(points, baselineY) {
  return area(
    ({ x }) => x,
    baselineY,
    ({ y }) => y,
  )
    .defined(hasValue)
    .curve(curveMonotoneX)
    .digits(1)(points);
}

/** `points` is [{ x, y }] in pixels, where a null `y` is a gap. The flags are those of LineChart. */
export default function LineSeries({
  points,
  baselineY,
  color,
  hasLine = true,
  hasArea = false,
  hasDots = false,
  isDashed = false,
}) {
  const stroke = useTheme().colors[color];
  const gradientId = useId();
  const isDense = points.length > DENSE_POINT_COUNT;
  // A point between two gaps has no line, so it always gets a dot.
  const dots = points.filter(hasDots ? hasValue : isIsolated);

  return (
    <>
      {hasArea && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={stroke} stopOpacity={0.3} />
              <Stop offset={1} stopColor={stroke} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={buildAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
        </>
      )}
      {hasLine && (
        <Path
          d={buildLinePath(points)}
          fill="none"
          stroke={stroke}
          strokeWidth={isDense ? 2 : 2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        />
      )}
      {dots.length > 0 && (
        <Path
          d={buildDotPath(dots)}
          stroke={stroke}
          strokeWidth={isDense ? 3.5 : 6}
          strokeLinecap="round"
          strokeOpacity={hasLine ? 1 : 0.7}
        />
      )}
    </>
  );
}
