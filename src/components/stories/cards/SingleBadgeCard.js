// One award: its medal in a burst of light, its criteria and its date.
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { getBadge, getBadgeTitle } from '../../../domain/badges/definitions';
import BadgeMedal from '../../badges/BadgeMedal';
import { formatBadgeCriteria } from '../../badges/badgeText';
import { CanvasDrawing, CanvasOverlay, CanvasText, CanvasView, useCanvasScale } from '../canvas';
import { getPolarPoint, RadialLight, StarShape } from '../shapes';

const SIZE = 330;
const CENTER = [SIZE / 2, SIZE / 2];
const MEDAL_SIZE = 200;
const STAR_SIZES = [14, 7, 10, 6, 16, 8, 11, 7];

export default function SingleBadgeCard({ award: { badgeKey, hijriYear, date } }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const scale = useCanvasScale();

  return (
    <>
      <CanvasText size={19} align="center">
        {locale.t('stories.badge.lead')}
      </CanvasText>
      <CanvasView style={styles.medal}>
        <CanvasDrawing width={SIZE} height={SIZE}>
          <RadialLight hasBeams center={CENTER} radius={165} color={colors.gold} opacity={0.7} />
          <RadialLight center={CENTER} radius={150} color={colors.gold} opacity={0.5} />
          {STAR_SIZES.map((size, index) => (
            <StarShape
              key={index}
              center={getPolarPoint(CENTER, 112 + 2 * size, (index + 0.3) / STAR_SIZES.length)}
              size={size}
              fill={colors.gold}
            />
          ))}
        </CanvasDrawing>
        <CanvasOverlay>
          <BadgeMedal badgeKey={badgeKey} hijriYear={hijriYear} size={MEDAL_SIZE * scale} />
        </CanvasOverlay>
      </CanvasView>
      <CanvasView>
        <CanvasText size={30} weight="extraBold" align="center">
          {getBadgeTitle(badgeKey, locale.language)}
        </CanvasText>
        <CanvasText size={15} align="center" color="onSurfaceVariant">
          {formatBadgeCriteria(getBadge(badgeKey), locale)}
        </CanvasText>
      </CanvasView>
      <CanvasText weight="bold" align="center" color="accent">
        {locale.formatFullDate(date)}
      </CanvasText>
    </>
  );
}

const styles = {
  medal: { alignSelf: 'center', marginVertical: -12 },
};
