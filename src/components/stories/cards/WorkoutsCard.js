// Home workouts and GPS walks as a stack of large numerals. A count of 0 is left out.
import { Circle, G, Rect } from 'react-native-svg';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing, CanvasIcon, CanvasText, CanvasView } from '../canvas';
import { RadialLight, StarShape } from '../shapes';

const COUNT_ICONS = { workouts: 'barbell', walks: 'walk', minutes: 'time', kcal: 'flame' };
const DRAWING_SIZE = 230;
const CENTER = [DRAWING_SIZE / 2, DRAWING_SIZE / 2];

function DumbbellDrawing() {
  const { colors } = useTheme();

  return (
    <CanvasDrawing width={DRAWING_SIZE} height={DRAWING_SIZE} isDirectional style={styles.drawing}>
      <RadialLight center={CENTER} radius={115} color={colors.red} opacity={0.7} />
      <G transform={`translate(${CENTER}) rotate(-28)`}>
        <Circle r={78} fill="none" stroke={colors.outline} />
        <Circle r={108} fill="none" stroke={colors.outline} strokeDasharray={[2, 6]} />
        <Rect x={-98} y={-8} width={196} height={16} rx={8} fill={colors.onSurface} />
        {[0, 180].map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Rect x={64} y={-33} width={23} height={66} rx={9} fill={colors.red} />
            <Rect x={36} y={-48} width={30} height={96} rx={11} fill={colors.accent} />
            <StarShape center={[0, 78]} size={20} fill={colors.gold} />
          </G>
        ))}
      </G>
    </CanvasDrawing>
  );
}

export default function WorkoutsCard({ counts }) {
  const { colors } = useTheme();
  const { t, formatNumber } = useLocale();
  const entries = Object.entries(counts).filter(([, count]) => count > 0);

  return (
    <>
      <CanvasText size={28} weight="extraBold" align="center">
        {t('stories.workouts.title')}
      </CanvasText>
      <DumbbellDrawing />
      <CanvasView style={styles.tiles}>
        {entries.map(([name, count]) => (
          <CanvasView key={name} style={{ ...styles.tile, backgroundColor: colors.surface }}>
            <CanvasText size={32} weight="extraBold" style={styles.count}>
              {formatNumber(count)}
            </CanvasText>
            <CanvasView style={styles.unit}>
              <CanvasIcon name={COUNT_ICONS[name]} size={16} color="accent" />
              <CanvasText size={14} weight="bold" color="accent">
                {t(`stories.units.${name}`, { count })}
              </CanvasText>
            </CanvasView>
          </CanvasView>
        ))}
      </CanvasView>
    </>
  );
}

const styles = {
  drawing: { alignSelf: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, width: 148, alignItems: 'center', paddingVertical: 14, borderRadius: 20 },
  count: { marginBottom: -4 },
  unit: { flexDirection: 'row', alignItems: 'center', gap: 6 },
};
