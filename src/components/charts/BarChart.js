// A bar chart with tap to inspect.
import { max } from 'd3-array';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Touchable } from '../common';
import ChartFrame from './ChartFrame';

const BAR_WIDTH_RATIO = 0.64;
const MAX_BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;
const MIN_AXIS_MAXIMUM = 3;
const DIMMED_OPACITY = 0.4;

/**
 * A bar is { value, label, axisLabel?, isDimmed? }: a null `value` is a gap and `label` is spoken.
 * onSelect receives the tapped index, or null when the selected bar is tapped again. The remaining
 * props are those of ChartFrame.
 */
export default function BarChart({
  bars,
  color = 'accent',
  selectedIndex = null,
  onSelect,
  ...frameProps
}) {
  const { colors } = useTheme();
  const getPosition = (index) => (index + 0.5) / bars.length;
  const maxValue = max([
    MIN_AXIS_MAXIMUM,
    frameProps.referenceValue,
    ...bars.map((bar) => bar.value),
  ]);
  const timeLabels = bars.flatMap(({ axisLabel }, index) =>
    axisLabel ? [{ position: getPosition(index), label: axisLabel }] : [],
  );

  function renderBars({ scaleX, scaleY, width }) {
    const barWidth = Math.min(MAX_BAR_WIDTH, (width / bars.length) * BAR_WIDTH_RATIO);
    return bars.map((bar, index) => {
      if (!bar.value) return null;
      const barHeight = Math.max(MIN_BAR_HEIGHT, scaleY(0) - scaleY(bar.value));
      const isDimmed = selectedIndex === null ? bar.isDimmed : index !== selectedIndex;
      return (
        <Rect
          key={index}
          x={scaleX(getPosition(index)) - barWidth / 2}
          y={scaleY(0) - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(radii.small, barWidth / 3, barHeight / 2)}
          fill={colors[color]}
          opacity={isDimmed ? DIMMED_OPACITY : 1}
        />
      );
    });
  }

  function renderColumns() {
    return bars.map((bar, index) => (
      <Touchable
        key={index}
        label={bar.label}
        onPress={() => onSelect(index === selectedIndex ? null : index)}
        style={styles.column}
      />
    ));
  }

  return (
    <ChartFrame
      domain={[0, maxValue]}
      timeLabels={timeLabels}
      renderPlot={renderBars}
      renderOverlay={renderColumns}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
