// The distance beside that between two known places. The road is decorative, never a recorded route.
import { Circle, G, Path } from 'react-native-svg';
import { CARD_CONTENT_WIDTH } from '../../../constants/stories';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing, CanvasText, CanvasView } from '../canvas';
import { RadialLight, StarShape } from '../shapes';
import CardHeadline from './CardHeadline';
import { formatStoryDistance } from './formatStoryDistance';

const MAP_HEIGHT = 270;
const ORIGIN = [26, 216];
const DESTINATION = [270, 76];
const ROAD_PATH = `M${ORIGIN}C110 216 240 246 240 192C240 140 76 178 76 122C76 66 200 92 ${DESTINATION}`;
const PIN_PATH = `M${DESTINATION}c-7-12-20-21-20-35a20 20 0 0 1 40 0c0 14-13 23-20 35z`;
const MOUNTAINS = [
  { x: 0, y: 84, scale: 0.8 },
  { x: 30, y: 68, scale: 1.15 },
  { x: 216, y: 140, scale: 0.7 },
  { x: 248, y: 160, scale: 1 },
  { x: 22, y: 184, scale: 0.6 },
];

function RoadMap() {
  const { colors } = useTheme();
  const roadProps = { d: ROAD_PATH, fill: 'none', strokeLinecap: 'round' };

  return (
    <CanvasDrawing width={CARD_CONTENT_WIDTH} height={MAP_HEIGHT} isDirectional>
      {MOUNTAINS.map(({ x, y, scale }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`} fill={colors.accent}>
          <Path d="M0 0L30-40L62 0Z" opacity={0.14} />
          <Path d="M30-40L62 0H38L28-16L34-24Z" opacity={0.2} />
        </G>
      ))}
      <Path {...roadProps} stroke={colors.accent} strokeOpacity={0.14} strokeWidth={30} />
      <Path {...roadProps} stroke={colors.accent} strokeWidth={14} />
      <Path {...roadProps} stroke={colors.onAccent} strokeWidth={2.5} strokeDasharray={[6, 10]} />
      <Circle cx={ORIGIN[0]} cy={ORIGIN[1]} r={14} fill={colors.onSurface} />
      <Circle cx={ORIGIN[0]} cy={ORIGIN[1]} r={6} fill={colors.onAccent} />
      <RadialLight center={[DESTINATION[0], 42]} radius={42} color={colors.gold} opacity={0.5} />
      <Path d={PIN_PATH} fill={colors.gold} />
      <StarShape center={[DESTINATION[0], 41]} size={22} fill={colors.onAccent} />
    </CanvasDrawing>
  );
}

function PlaceLabel({ name, position }) {
  return (
    <CanvasView aria-hidden style={{ ...styles.placeLabel, ...position }}>
      <CanvasText size={18} weight="extraBold">
        {name}
      </CanvasText>
    </CanvasView>
  );
}

export default function DistanceCard({ distanceM, isDistanceEstimated, route }) {
  const locale = useLocale();
  const { t } = locale;
  const { value, unit } = formatStoryDistance(locale, { distanceM, isDistanceEstimated });
  const origin = t(`stories.places.${route.origin}`);
  const destination = t(`stories.places.${route.destination}`);
  const comparison =
    route.repeatCount === 0
      ? t('stories.distance.fraction', {
          origin,
          destination,
          percent: locale.formatPercent(Math.floor((distanceM * 100) / route.lengthM)),
        })
      : t('stories.distance.comparison', { origin, destination, count: route.repeatCount });

  return (
    <>
      <CardHeadline lead={t('stories.distance.lead')} value={value} unit={unit} />
      <CanvasView>
        <RoadMap />
        <PlaceLabel name={origin} position={{ start: 0, top: 238 }} />
        <PlaceLabel name={destination} position={{ end: 72, top: 24 }} />
      </CanvasView>
      <CanvasView>
        <CanvasText size={18} weight="bold">
          {comparison}
        </CanvasText>
        <CanvasText size={13} color="onSurfaceVariant">
          {t('stories.distance.routeLength', { distance: locale.formatDistance(route.lengthM, 0) })}
        </CanvasText>
      </CanvasView>
    </>
  );
}

const styles = {
  placeLabel: { position: 'absolute' },
};
