// A line chart over dates. A tap or a horizontal drag inspects the nearest point.
import { extent, least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { Circle, Line } from 'react-native-svg';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import ChartFrame from './ChartFrame';
import InspectionArea from './InspectionArea';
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

// Date.parse reads a date as UTC midnight, which spaces dates evenly across daylight saving.
function createDateScale({ startDate, endDate }, width, isRtl) {
  const scaleTime = scaleLinear(
    [Date.parse(startDate), Date.parse(endDate)],
    isRtl ? [width - EDGE_INSET, EDGE_INSET] : [EDGE_INSET, width - EDGE_INSET],
  );
  return (date) => scaleTime(Date.parse(date));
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

  const values = series.flatMap(({ points }) => points.map(({ value }) => value));
  const inspectablePoints = series[0].points.filter(({ value }) => value !== null);
  const selectedPoint = inspectablePoints.find(({ date }) => date === selectedDate);
  const markedPoint = selectedPoint ?? inspectablePoints.at(-1);

  function renderInspectionArea({ width }) {
    const getDateX = createDateScale(range, width, isRtl);
    const findNearestDate = (x) =>
      least(inspectablePoints, ({ date }) => Math.abs(getDateX(date) - x)).date;

    function handleTap({ x }) {
      const date = findNearestDate(x);
      onSelect(date === selectedDate ? null : date);
    }

    return (
      <InspectionArea
        onTap={handleTap}
        onDrag={({ x }) => onSelect(findNearestDate(x))}
        testID={testID}
      />
    );
  }

  function renderPlot({ scaleY, width }) {
    const getDateX = createDateScale(range, width, isRtl);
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
      renderOverlay={renderInspectionArea}
      {...frameProps}
    />
  );
}
