// Ramadan's days as hanging stars, whose strings are as long as their steps, above a crescent.
import { max } from 'd3-array';
import { G, Line, Path } from 'react-native-svg';
import { CARD_CONTENT_WIDTH } from '../../../constants/stories';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing, CanvasText, CanvasView } from '../canvas';
import { RadialLight, StarShape } from '../shapes';
import CardHeadline from './CardHeadline';

const HEIGHT = 316;
const MAX_STRING_LENGTH = 120;
const CRESCENT_CENTER = [CARD_CONTENT_WIDTH / 2, 222];
const CRESCENT_PATH = 'M8-62A62 62 0 1 0 58 23A50 50 0 0 1 8-62Z';
const LANTERN_PATH =
  'M0-30Q3-22 11-16H-11Q-3-22 0-30ZM-12-14H12L16 0L9 20H-9L-16 0ZM-8 22H8L11 28H-11Z';
const LANTERN_PANE_PATH =
  'M-3-10H3L4 0L2 16H-2L-4 0ZM6-10H9L12 0L7 16H5L7 0ZM-6-10H-9L-12 0L-7 16H-5L-7 0Z';
const LANTERN_CENTERS = [
  [31.2, 214],
  [280.8, 246],
];

function Lantern({ center }) {
  const { colors } = useTheme();
  const [x, y] = center;

  return (
    <>
      <Line x1={x} x2={x} y1={2} y2={y - 28} stroke={colors.gold} strokeOpacity={0.2} />
      <RadialLight center={center} radius={31} color={colors.gold} opacity={0.6} />
      <G transform={`translate(${center})`}>
        <Path d={LANTERN_PATH} fill={colors.amber} />
        <Path d={LANTERN_PANE_PATH} fill={colors.onSurface} />
      </G>
    </>
  );
}

function NightSky({ dailySteps }) {
  const { colors } = useTheme();
  const maxSteps = max(dailySteps);

  return (
    <CanvasDrawing width={CARD_CONTENT_WIDTH} height={HEIGHT} isDirectional>
      <Line x2={CARD_CONTENT_WIDTH} y1={2} y2={2} stroke={colors.gold} strokeOpacity={0.6} />
      {dailySteps.map((steps, index) => {
        const x = ((index + 0.5) * CARD_CONTENT_WIDTH) / dailySteps.length;
        const y = 12 + (MAX_STRING_LENGTH * steps) / maxSteps;
        return (
          <G key={index} opacity={steps > 0 ? 1 : 0.3}>
            <Line x1={x} x2={x} y1={2} y2={y} stroke={colors.gold} strokeOpacity={0.35} />
            <StarShape center={[x, y]} size={steps === maxSteps ? 12 : 9} fill={colors.gold} />
          </G>
        );
      })}
      <RadialLight center={CRESCENT_CENTER} radius={94} color={colors.gold} opacity={0.35} />
      <Path d={CRESCENT_PATH} transform={`translate(${CRESCENT_CENTER})`} fill={colors.gold} />
      <StarShape center={[190, 202]} size={30} fill={colors.onSurface} />
      {LANTERN_CENTERS.map((center) => (
        <Lantern key={center[0]} center={center} />
      ))}
    </CanvasDrawing>
  );
}

export default function RamadanCard({ hijriYear, totalSteps, averageSteps, dailySteps }) {
  const { t, formatDigits, formatNumber } = useLocale();

  return (
    <>
      <NightSky dailySteps={dailySteps} />
      <CardHeadline
        align="center"
        lead={t('stories.ramadan.lead', { year: formatDigits(hijriYear) })}
        value={formatNumber(totalSteps)}
        unit={t('stories.units.steps', { count: totalSteps })}
      />
      <CanvasView>
        <CanvasText size={16} weight="bold" align="center">
          {t('common.labelledValue', { label: t('history.dailyAverage'), value: averageSteps })}
        </CanvasText>
        <CanvasText size={13} align="center" color="onSurfaceVariant">
          {t('stories.ramadan.legend')}
        </CanvasText>
      </CanvasView>
    </>
  );
}
