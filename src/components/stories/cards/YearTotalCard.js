// The year's total, with each day as a ray whose length is its steps.
import { groups, quantile } from 'd3-array';
import { Circle, Path } from 'react-native-svg';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing, CanvasOverlay, CanvasText, CanvasView } from '../canvas';
import { getPolarPoint, RadialLight } from '../shapes';
import CardHeadline from './CardHeadline';

const SIZE = 330;
const CENTER = [SIZE / 2, SIZE / 2];
const INNER_RADIUS = 68;
const MAX_RAY_LENGTH = 88;
// Rays are capped here, so that one exceptional day does not shorten all the others.
const FULL_LENGTH_QUANTILE = 0.98;
const MAX_RAY_WIDTH = 12;
// A year that has just started is padded with empty rays, so that it still forms a circle.
const MIN_RAY_COUNT = 12;

function getRayKind({ goalMet, isRamadan }) {
  if (isRamadan) return 'ramadan';
  return goalMet ? 'met' : 'missed';
}

function DayRays({ days }) {
  const { colors } = useTheme();
  const rayCount = Math.max(MIN_RAY_COUNT, days.length);
  const rayWidth = Math.min(MAX_RAY_WIDTH, 0.5 + (Math.PI * INNER_RADIUS) / rayCount);
  const fullLengthSteps = quantile(
    days.filter((day) => day.steps > 0),
    FULL_LENGTH_QUANTILE,
    (day) => day.steps,
  );
  const rays = Array.from({ length: rayCount }, (_, index) => {
    const day = days[index] ?? { steps: 0 };
    const ends = [0, 1 + MAX_RAY_LENGTH * Math.min(1, day.steps / fullLengthSteps)].map((length) =>
      getPolarPoint(CENTER, INNER_RADIUS + length, index / rayCount),
    );
    return { kind: getRayKind(day), path: `M${ends.join('L')}` };
  });

  return (
    <CanvasDrawing width={SIZE} height={SIZE}>
      <RadialLight center={CENTER} radius={SIZE / 2} color={colors.accent} opacity={0.3} />
      <Circle cx={CENTER[0]} cy={CENTER[1]} r={INNER_RADIUS - 10} fill={colors.onAccent} />
      {groups(rays, (ray) => ray.kind).map(([kind, kindRays]) => (
        <Path
          key={kind}
          d={kindRays.map((ray) => ray.path).join('')}
          stroke={kind === 'ramadan' ? colors.gold : colors.accent}
          strokeOpacity={kind === 'missed' ? 0.5 : 1}
          strokeWidth={rayWidth}
          strokeLinecap="round"
        />
      ))}
    </CanvasDrawing>
  );
}

export default function YearTotalCard({ totalSteps, averageSteps, days }) {
  const { t, formatNumber } = useLocale();
  const hasRamadan = days.some((day) => day.isRamadan);

  return (
    <>
      <CardHeadline
        lead={t('stories.yearTotal.lead')}
        value={formatNumber(totalSteps)}
        unit={t('stories.units.steps', { count: totalSteps })}
      />
      <CanvasView style={styles.rays}>
        <DayRays days={days} />
        <CanvasOverlay>
          <CanvasText size={26} weight="extraBold" style={styles.average}>
            {formatNumber(averageSteps)}
          </CanvasText>
          <CanvasText size={13}>{t('stories.yearTotal.perDay')}</CanvasText>
        </CanvasOverlay>
      </CanvasView>
      <CanvasText size={15} align="center" color="onSurfaceVariant">
        {t(hasRamadan ? 'stories.yearTotal.ramadanLegend' : 'stories.yearTotal.legend')}
      </CanvasText>
    </>
  );
}

const styles = {
  rays: { alignSelf: 'center' },
  average: { marginBottom: -8 },
};
