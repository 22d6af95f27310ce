// The average of each weekday as a petal, clockwise from Saturday.
import { Circle, Path } from 'react-native-svg';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing, CanvasText, CanvasView } from '../canvas';
import { getPolarPoint, RadialLight, StarShape } from '../shapes';
import CardHeadline from './CardHeadline';

const SIZE = 350;
const CENTER = [SIZE / 2, SIZE / 2 + 4];
const PETAL_LENGTH = 120;
const PETAL_PATH = `M0 0C-48-44-36-92 0-${PETAL_LENGTH}C36-92 48-44 0 0Z`;
const LABEL_RADIUS = 148;
const LABEL_SIZE = { width: 60, height: 38 };

export default function BestWeekdayCard({ weekdays, bestWeekday }) {
  const { colors } = useTheme();
  const { t, isRtl, formatNumber, formatWeekday } = useLocale();

  function renderPetal({ weekday, averageSteps }, index) {
    const scale = averageSteps / bestWeekday.averageSteps;
    return (
      <Path
        key={weekday}
        d={PETAL_PATH}
        transform={`translate(${CENTER}) rotate(${(index * 360) / 7}) scale(${scale})`}
        fill={colors.accent}
        fillOpacity={weekday === bestWeekday.weekday ? 1 : 0.26}
        stroke={colors.accent}
      />
    );
  }

  // The drawing does not mirror, so a label's start offset does.
  function renderLabel({ weekday, averageSteps }, index) {
    const [x, y] = getPolarPoint(CENTER, LABEL_RADIUS, index / 7);
    const position = {
      start: (isRtl ? SIZE - x : x) - LABEL_SIZE.width / 2,
      top: y - LABEL_SIZE.height / 2,
    };
    const color = weekday === bestWeekday.weekday ? 'accent' : 'onSurfaceVariant';
    return (
      <CanvasView key={weekday} style={{ ...styles.label, ...position }}>
        <CanvasText size={13} weight="bold" align="center" color={color}>
          {formatWeekday(weekday, 'abbreviated')}
        </CanvasText>
        <CanvasText size={11} align="center" color={color}>
          {formatNumber(averageSteps)}
        </CanvasText>
      </CanvasView>
    );
  }

  return (
    <>
      <CardHeadline
        align="center"
        lead={t('stories.bestWeekday.lead')}
        value={formatWeekday(bestWeekday.weekday)}
        unit={t('stories.bestWeekday.average', {
          steps: t('common.steps', { count: bestWeekday.averageSteps }),
        })}
      />
      <CanvasView style={styles.chart}>
        <CanvasDrawing width={SIZE} height={SIZE}>
          <RadialLight center={CENTER} radius={160} color={colors.accent} opacity={0.2} />
          <Circle
            cx={CENTER[0]}
            cy={CENTER[1]}
            r={PETAL_LENGTH}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={0.35}
            strokeDasharray={[2, 5]}
          />
          {weekdays.map(renderPetal)}
          <StarShape center={CENTER} size={46} fill={colors.onAccent} />
          <StarShape center={CENTER} size={24} fill={colors.gold} />
        </CanvasDrawing>
        {weekdays.map(renderLabel)}
      </CanvasView>
    </>
  );
}

const styles = {
  chart: { alignSelf: 'center' },
  label: { position: 'absolute', ...LABEL_SIZE },
};
