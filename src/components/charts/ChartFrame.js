// The axes, grid and reference line that all charts share. A horizontal `position` runs from 0 at
// the start edge to 1 at the end edge, so time mirrors in Arabic while text does not.
import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { spacing, typography } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText, DeferredContent } from '../common';

const TICK_COUNT = 3;
const LABEL_HEIGHT = typography.label.lineHeight;
const LABEL_CHARACTER_WIDTH = 7;
const TIME_LABEL_WIDTH = 72;
// The screen's gutter, and a card's border and padding, on both sides.
const CARD_INSETS_WIDTH = 2 * (spacing.lg + 1 + spacing.lg);

function AxisLabel(textProps) {
  return (
    <AppText
      variant="label"
      weight="regular"
      color="onSurfaceVariant"
      isFixedSize
      numberOfLines={1}
      {...textProps}
    />
  );
}

// Labels at the two edges stay inside the plot; the others are centred on their position.
function getTimeLabelLayout(position, plotWidth) {
  if (position === 0) return { start: 0, align: 'start' };
  if (position === 1) return { start: plotWidth - TIME_LABEL_WIDTH, align: 'end' };
  return { start: position * plotWidth - TIME_LABEL_WIDTH / 2, align: 'center' };
}

/**
 * - domain: [min, max], widened to round values.
 * - timeLabels: [{ position, label }].
 * - summary: what a screen reader says for the drawing.
 * - renderPlot({ scaleX, scaleY, width }): returns SVG elements; scaleX takes a position.
 * - renderOverlay({ width }): returns the views that handle touches on the plot.
 */
export default function ChartFrame({
  height = 160,
  domain,
  referenceValue,
  formatTick,
  timeLabels,
  summary,
  renderPlot,
  renderOverlay,
}) {
  const { colors } = useTheme();
  const { isRtl, formatNumber } = useLocale();
  const scaleY = scaleLinear(domain, [height - LABEL_HEIGHT / 2, LABEL_HEIGHT / 2]).nice(
    TICK_COUNT,
  );
  const ticks = scaleY
    .ticks(TICK_COUNT)
    .map((value) => ({ y: scaleY(value), label: (formatTick ?? formatNumber)(value) }));

  const axisWidth = max(ticks, ({ label }) => label.length) * LABEL_CHARACTER_WIDTH + spacing.sm;
  const estimatedWidth = useWindowDimensions().width - CARD_INSETS_WIDTH - axisWidth;
  const [{ width }, handleLayout] = useLayoutSize({ width: estimatedWidth });
  const scaleX = scaleLinear([0, 1], isRtl ? [width, 0] : [0, width]);

  return (
    <View style={styles.frame}>
      <View aria-hidden style={{ width: axisWidth }}>
        {ticks.map(({ y, label }) => (
          <AxisLabel key={y} style={[styles.valueLabel, { top: y - LABEL_HEIGHT / 2 }]}>
            {label}
          </AxisLabel>
        ))}
      </View>
      <View style={styles.plot} onLayout={handleLayout}>
        <View accessible role="img" aria-label={summary}>
          <Svg width={width} height={height}>
            {ticks.map(({ y }) => (
              <Line key={y} x2={width} y1={y} y2={y} stroke={colors.outline} />
            ))}
            {referenceValue !== undefined && (
              <Line
                x2={width}
                y1={scaleY(referenceValue)}
                y2={scaleY(referenceValue)}
                stroke={colors.onSurfaceVariant}
                strokeDasharray={[4, 4]}
              />
            )}
            {renderPlot({ scaleX, scaleY, width })}
          </Svg>
        </View>
        <View aria-hidden style={styles.timeAxis}>
          {timeLabels.map(({ position, label }) => {
            const { start, align } = getTimeLabelLayout(position, width);
            return (
              <View key={position} style={[styles.timeLabel, { start }]}>
                <AxisLabel align={align}>{label}</AxisLabel>
              </View>
            );
          })}
        </View>
        <View style={styles.overlay}>
          <DeferredContent>{renderOverlay({ width })}</DeferredContent>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  valueLabel: { position: 'absolute', width: '100%' },
  plot: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, flexDirection: 'row' },
  timeAxis: { height: LABEL_HEIGHT, marginTop: -spacing.xxs },
  timeLabel: { position: 'absolute', width: TIME_LABEL_WIDTH },
});
