// A line chart over dates. A tap or a horizontal drag inspects the nearest point.
import { extent, least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import ChartFrame from './ChartFrame';
import LineSeries from './LineSeries';

const MARKER_RADIUS = 5.5;
// Keeps a marker on the first or last date inside the plot.
const EDGE_INSET = 8;
// The smallest span whose axis values are whole numbers.
const DEFAULT_MIN_VALUE_SPAN = 3;

function calculateValueDomain(values, minSpan) {
  const [minValue, maxValue] = extent(values);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  return [minValue - padding, maxValue + padding];
}

/**
 * - range: the dates of the time axis.
 * - series: [{ points, color, hasLine?, hasArea?, hasDots?, isDashed? }], drawn in order. A point is
 *   { date, value }, and a null `value` is a gap. The first series is the one that is inspected; it
 *   has at least one value.
 * - minValueSpan: the least span of the value axis, so that a small change does not fill the chart.
 * - onSelect: receives the inspected date, or null when selectedDate is tapped again. Without a
 *   selection, the marker is on the last value.
 * The remaining props are those of ChartFrame.
 */
export default function LineChart({
  range,
  series,
  minValueSpan = DEFAULT_MIN_VALUE_SPAN,
  markerColor = series[0].color,
  selectedDate,
  onSelect,
  testID,
  ...frameProps
}) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  const { listAxisLabels } = useDateLabels();
  const [{ width }, handleLayout] = useLayoutSize({ width: 200 });

  // Date.parse reads a date as UTC midnight, which spaces dates evenly across daylight saving.
  const scaleTime = scaleLinear(
    [Date.parse(range.startDate), Date.parse(range.endDate)],
    isRtl ? [width - EDGE_INSET, EDGE_INSET] : [EDGE_INSET, width - EDGE_INSET],
  );
  const getDateX = (date) => scaleTime(Date.parse(date));
  const values = series.flatMap(({ points }) => points.map(({ value }) => value));
  const inspectablePoints = series[0].points.filter(({ value }) => value !== null);
  const selectedPoint = inspectablePoints.find(({ date }) => date === selectedDate);
  const markedPoint = selectedPoint ?? inspectablePoints.at(-1);

  function findNearestDate(x) {
    return least(inspectablePoints, ({ date }) => Math.abs(getDateX(date) - x)).date;
  }

  function handleTap({ x }) {
    const date = findNearestDate(x);
    onSelect(date === selectedDate ? null : date);
  }

  function handleDrag({ x }) {
    onSelect(findNearestDate(x));
  }

  // The drag fails on vertical movement, so that the screen still scrolls.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).failOffsetY([-12, 12]).onUpdate(handleDrag),
    Gesture.Tap().runOnJS(true).maxDistance(12).withTestId(`${testID}-tap`).onEnd(handleTap),
  );

  function renderPlot({ scaleY }) {
    const [baselineY, topY] = scaleY.range();
    const markerX = getDateX(markedPoint.date);
    return (
      <>
        {selectedPoint && (
          <Line
            x1={markerX}
            x2={markerX}
            y1={topY}
            y2={baselineY}
            stroke={colors.onSurfaceVariant}
          />
        )}
        {series.map(({ points, ...appearance }, index) => (
          <LineSeries
            key={index}
            points={points.map(({ date, value }) => ({
              x: getDateX(date),
              y: value === null ? null : scaleY(value),
            }))}
            baselineY={baselineY}
            {...appearance}
          />
        ))}
        <Circle
          cx={markerX}
          cy={scaleY(markedPoint.value)}
          r={MARKER_RADIUS}
          fill={colors[markerColor]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <ChartFrame
      domain={calculateValueDomain([...values, frameProps.referenceValue], minValueSpan)}
      timeLabels={listAxisLabels(range)}
      renderPlot={renderPlot}
      {...frameProps}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={handleLayout}
          testID={testID}
          style={styles.touchArea}
        />
      </GestureDetector>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', inset: 0 },
});
