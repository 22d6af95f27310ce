// The week's total against the previous week's, as two lanes of a walking track.
import { Path } from 'react-native-svg';
import { CARD_CONTENT_WIDTH } from '../../../constants/stories';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatPeriodChange } from '../../../i18n/periodFormatters';
import { CanvasDrawing, CanvasIcon, CanvasOverlay, CanvasText, CanvasView } from '../canvas';
import CardHeadline from './CardHeadline';

const TRACK_HEIGHT = 220;
const STRAIGHT_LENGTH = CARD_CONTENT_WIDTH - TRACK_HEIGHT;
const LANE_WIDTH = 22;
const LANE_PITCH = 28;
// The longer week stops short of a full lap, so that its end stays visible.
const MAX_LAP_RATIO = 0.92;

function TrackLane({ laneIndex, ratio, color }) {
  const radius = (TRACK_HEIGHT - LANE_WIDTH) / 2 - laneIndex * LANE_PITCH;
  const lapLength = 2 * STRAIGHT_LENGTH + 2 * Math.PI * radius;
  const buildBend = (direction) => `a${radius} ${radius} 0 0 1 0 ${direction * 2 * radius}`;
  const laneProps = {
    d: `M${CARD_CONTENT_WIDTH / 2} ${TRACK_HEIGHT / 2 - radius}h${STRAIGHT_LENGTH / 2}${buildBend(1)}h${-STRAIGHT_LENGTH}${buildBend(-1)}Z`,
    fill: 'none',
    stroke: color,
    strokeWidth: LANE_WIDTH,
  };

  return (
    <>
      <Path {...laneProps} strokeOpacity={0.13} />
      {ratio > 0 && (
        <Path
          {...laneProps}
          strokeLinecap="round"
          strokeDasharray={[lapLength * ratio * MAX_LAP_RATIO, lapLength]}
        />
      )}
    </>
  );
}

export default function WeekTotalCard({ totalSteps, previousSteps, change, isInProgress }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const lanes = [
    {
      label: t(isInProgress ? 'stories.weekTotal.soFar' : 'history.week.current'),
      steps: totalSteps,
      color: colors.accent,
    },
    { label: t('history.week.previous'), steps: previousSteps, color: colors.blue },
  ];

  return (
    <>
      <CardHeadline
        lead={t('stories.weekTotal.lead')}
        value={formatNumber(totalSteps)}
        unit={t('stories.units.steps', { count: totalSteps })}
      />
      <CanvasView>
        <CanvasDrawing width={CARD_CONTENT_WIDTH} height={TRACK_HEIGHT}>
          {lanes.map(({ steps, color }, laneIndex) => (
            <TrackLane
              key={color}
              laneIndex={laneIndex}
              ratio={steps / Math.max(totalSteps, previousSteps)}
              color={color}
            />
          ))}
        </CanvasDrawing>
        <CanvasOverlay>
          <CanvasIcon name="footsteps" size={60} />
        </CanvasOverlay>
      </CanvasView>
      {previousSteps > 0 && (
        <CanvasView style={styles.legend}>
          {lanes.map(({ label, steps, color }) => (
            <CanvasView key={color} style={styles.legendEntry}>
              <CanvasView style={{ ...styles.swatch, backgroundColor: color }} />
              <CanvasView>
                <CanvasText size={13} color="onSurfaceVariant">
                  {label}
                </CanvasText>
                <CanvasText size={20} weight="extraBold">
                  {formatNumber(steps)}
                </CanvasText>
              </CanvasView>
            </CanvasView>
          ))}
        </CanvasView>
      )}
      <CanvasText size={16} weight="bold" align="center">
        {change ? formatPeriodChange(locale, 'week', change) : t('stories.weekTotal.noComparison')}
      </CanvasText>
    </>
  );
}

const styles = {
  legend: { flexDirection: 'row', justifyContent: 'space-evenly' },
  legendEntry: { flexDirection: 'row', gap: 10 },
  swatch: { width: 6, marginVertical: 5, borderRadius: 3 },
};
