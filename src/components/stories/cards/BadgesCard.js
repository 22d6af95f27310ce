// The medals of a period, highest tier first.
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { getBadgeTitle } from '../../../domain/badges/definitions';
import BadgeMedal from '../../badges/BadgeMedal';
import { CanvasDrawing, CanvasOverlay, CanvasText, CanvasView, useCanvasScale } from '../canvas';
import { RadialLight } from '../shapes';
import CardHeadline from './CardHeadline';

const MAX_MEDAL_COUNT = 6;
const TWO_COLUMN_LAYOUT = { cellWidth: 150, medalSize: 116 };
const THREE_COLUMN_LAYOUT = { cellWidth: 103, medalSize: 92 };

export default function BadgesCard({ awards }) {
  const { colors } = useTheme();
  const { t, language, formatNumber } = useLocale();
  const scale = useCanvasScale();
  const hiddenCount = awards.length - MAX_MEDAL_COUNT;
  const { cellWidth, medalSize } = awards.length > 4 ? THREE_COLUMN_LAYOUT : TWO_COLUMN_LAYOUT;

  return (
    <>
      <CardHeadline
        align="center"
        lead={t('stories.badges.lead')}
        value={formatNumber(awards.length)}
        unit={t('stories.units.badges', { count: awards.length })}
      />
      <CanvasView style={styles.medals}>
        <CanvasOverlay>
          <CanvasDrawing width={340} height={340}>
            <RadialLight center={[170, 170]} radius={170} color={colors.gold} opacity={0.3} />
          </CanvasDrawing>
        </CanvasOverlay>
        {awards.slice(0, MAX_MEDAL_COUNT).map(({ id, badgeKey, hijriYear }) => (
          <CanvasView key={id} style={{ ...styles.cell, width: cellWidth }}>
            <BadgeMedal badgeKey={badgeKey} hijriYear={hijriYear} size={medalSize * scale} />
            <CanvasText size={13} weight="bold" align="center">
              {getBadgeTitle(badgeKey, language)}
            </CanvasText>
          </CanvasView>
        ))}
      </CanvasView>
      {hiddenCount > 0 && (
        <CanvasText align="center" color="onSurfaceVariant">
          {t('stories.badges.more', { count: hiddenCount })}
        </CanvasText>
      )}
    </>
  );
}

const styles = {
  medals: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    rowGap: 22,
  },
  cell: { alignItems: 'center', gap: 6 },
};
