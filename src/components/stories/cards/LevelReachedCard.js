// The level at the end of the year, inside widening stars.
import { G } from 'react-native-svg';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import LevelEmblem from '../../badges/LevelEmblem';
import { CanvasDrawing, CanvasOverlay, CanvasText, CanvasView, useCanvasScale } from '../canvas';
import { RadialLight, StarShape } from '../shapes';

const SIZE = 350;
const CENTER = [SIZE / 2, SIZE / 2];
const EMBLEM_SIZE = 160;
// Each star is turned by half a point and sized so that it touches the tips of the previous one.
const STAR_SIZES = [216, 282, 368];

export default function LevelReachedCard({ level, startLevel, lifetimeSteps }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const scale = useCanvasScale();

  return (
    <>
      <CanvasView>
        <CanvasText size={19} align="center">
          {t(level > startLevel ? 'stories.level.rose' : 'stories.level.lead', { startLevel })}
        </CanvasText>
        <CanvasText size={40} weight="extraBold" align="center">
          {t('today.level', { level })}
        </CanvasText>
      </CanvasView>
      <CanvasView style={styles.emblem}>
        <CanvasDrawing width={SIZE} height={SIZE}>
          <RadialLight center={CENTER} radius={170} color={colors.purple} opacity={0.6} />
          {STAR_SIZES.map((size, index) => (
            <G key={size} transform={`rotate(${22.5 * (index + 1)} ${CENTER.join(' ')})`}>
              <StarShape
                center={CENTER}
                size={size}
                fill={colors.accent}
                fillOpacity={0.06}
                stroke={colors.accent}
                strokeOpacity={0.7 - 0.22 * index}
                strokeWidth={120 / size}
              />
            </G>
          ))}
        </CanvasDrawing>
        <CanvasOverlay>
          <LevelEmblem level={level} size={EMBLEM_SIZE * scale} />
        </CanvasOverlay>
      </CanvasView>
      <CanvasView>
        <CanvasText size={20} weight="bold" align="center" color="accent">
          {t('common.steps', { count: lifetimeSteps })}
        </CanvasText>
        <CanvasText size={13} align="center" color="onSurfaceVariant">
          {t('stories.level.lifetime')}
        </CanvasText>
      </CanvasView>
    </>
  );
}

const styles = {
  emblem: { alignSelf: 'center' },
};
