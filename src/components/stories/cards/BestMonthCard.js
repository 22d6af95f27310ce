// The twelve months as horizontal bars, with the best one crowned.
import { addOpacity } from '../../../constants/theme';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasIcon, CanvasText, CanvasView } from '../canvas';
import CardHeadline from './CardHeadline';

const MAX_BAR_LENGTH = 214;
const BAR_THICKNESS = 16;

export default function BestMonthCard({ months, bestMonth }) {
  const { colors } = useTheme();
  const { t, formatMonth } = useLocale();

  function renderMonth({ date, steps }) {
    const isBest = date === bestMonth.date;
    const ratio = steps / bestMonth.steps;
    const barStyle = {
      width: Math.max(BAR_THICKNESS, MAX_BAR_LENGTH * ratio),
      height: BAR_THICKNESS,
      borderRadius: BAR_THICKNESS / 2,
      backgroundColor: isBest ? colors.gold : addOpacity(colors.accent, 0.14 + 0.6 * ratio ** 3),
    };
    return (
      <CanvasView key={date} style={styles.month}>
        <CanvasText
          size={13}
          weight={isBest ? 'bold' : 'regular'}
          color={isBest ? 'gold' : 'onSurfaceVariant'}
          style={styles.monthName}
        >
          {formatMonth(date)}
        </CanvasText>
        <CanvasView style={barStyle} />
        {isBest && <CanvasIcon name="trophy" size={18} color="gold" />}
      </CanvasView>
    );
  }

  return (
    <>
      <CardHeadline
        lead={t('stories.bestMonth.lead')}
        value={formatMonth(bestMonth.date)}
        unit={t('common.steps', { count: bestMonth.steps })}
      />
      <CanvasView aria-hidden>{months.map(renderMonth)}</CanvasView>
    </>
  );
}

const styles = {
  month: { flexDirection: 'row', alignItems: 'center', gap: 5, height: 29 },
  monthName: { width: 70 },
};
