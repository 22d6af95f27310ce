// The best day, under a sunrise seen through a pointed arch.
import { useId } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { SUNRISE_COLORS } from '../../../constants/stories';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing, CanvasText, CanvasView } from '../canvas';
import { RadialLight, StarShape } from '../shapes';
import CardHeadline from './CardHeadline';

const SUN_CENTER = [130, 186];
const ARCH_PATH = 'M14 296V138C14 72 92 56 130 14C168 56 246 72 246 138V296Z';
const FRAME_PATH = 'M5 305V138C5 66 88 50 130 2C172 50 255 66 255 138V305Z';
const DUNE_PATHS = [
  'M0 208C50 184 90 198 130 206S210 186 260 198V300H0Z',
  'M0 232C60 250 110 212 170 222S230 238 260 228V300H0Z',
  'M0 256C60 240 120 272 180 266S240 252 260 256V300H0Z',
];
const TRAIL_PATH =
  'M84 300C96 276 150 268 146 252C143 240 108 238 112 224C115 214 131 213 129 206H133C138 215 123 217 123 223C124 232 166 232 172 251C178 272 150 282 152 300Z';
const PALM_PATH =
  'M-3 0Q2-30-1-58L3-58Q8-30 5 0ZM1-58Q-16-72-32-52Q-14-62 1-56ZM1-58Q-8-82-28-76Q-10-72 0-56ZM1-58Q0-80 12-88Q6-74 3-57ZM1-58Q16-80 33-70Q15-70 2-56ZM1-58Q22-64 31-44Q18-56 1-55ZM1-58Q-16-58-20-38Q-10-52 2-55Z';

function SunriseArch() {
  const { colors } = useTheme();
  const { sky, sun, dunes } = SUNRISE_COLORS;
  const skyId = useId();
  const clipId = useId();

  return (
    <CanvasDrawing width={260} height={308} style={styles.arch}>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={0.7}>
          {sky.map((color, index) => (
            <Stop key={color} offset={index / (sky.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
        <ClipPath id={clipId}>
          <Path d={ARCH_PATH} />
        </ClipPath>
      </Defs>
      <Path d={FRAME_PATH} fill="none" stroke={colors.accent} strokeWidth={1.5} />
      <Path d={ARCH_PATH} fill={`url(#${skyId})`} />
      <G clipPath={`url(#${clipId})`}>
        <RadialLight hasBeams center={SUN_CENTER} radius={170} color={sun} opacity={0.5} />
        <RadialLight center={SUN_CENTER} radius={90} color={sun} opacity={0.8} />
        <Circle cx={SUN_CENTER[0]} cy={SUN_CENTER[1]} r={40} fill={sun} />
        <StarShape center={[130, 58]} size={16} fill={sun} />
        {DUNE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={dunes[index]} />
        ))}
        <Path d={TRAIL_PATH} fill={colors.accent} />
        <Path d={PALM_PATH} transform="translate(52 258) scale(1.1)" fill={dunes[2]} />
        <Path d={PALM_PATH} transform="translate(214 236) scale(-0.62 0.62)" fill={dunes[1]} />
      </G>
    </CanvasDrawing>
  );
}

export default function BestDayCard({ date, steps, goalPercent }) {
  const locale = useLocale();
  const { t } = locale;

  return (
    <>
      <SunriseArch />
      <CardHeadline
        align="center"
        lead={t('stories.bestDay.lead')}
        value={locale.formatNumber(steps)}
        unit={t('stories.units.steps', { count: steps })}
      />
      <CanvasView style={styles.facts}>
        <CanvasText size={16} weight="bold" align="center">
          {locale.formatWeekdayDate(date)}
        </CanvasText>
        <CanvasText size={14} align="center" color="onSurfaceVariant">
          {t('stories.bestDay.goalShare', { percent: locale.formatPercent(goalPercent) })}
        </CanvasText>
      </CanvasView>
    </>
  );
}

const styles = {
  arch: { alignSelf: 'center', marginTop: -8 },
  facts: { marginVertical: -6 },
};
