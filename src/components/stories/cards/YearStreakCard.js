// The year as a row of dots per month, with the longest streak joined into a line.
import { groups } from 'd3-array';
import { Path } from 'react-native-svg';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { listDates } from '../../../domain/dates';
import { listBucketRanges } from '../../../domain/history/periods';
import { formatDateRange } from '../../../i18n/periodFormatters';
import { CanvasDrawing, CanvasText, CanvasView } from '../canvas';
import CardHeadline from './CardHeadline';
import FlameDrawing from './FlameDrawing';

const COLUMN_WIDTH = 8.3;
const ROW_HEIGHT = 22;
const STREAK_WIDTH = 14;
const GRID_WIDTH = 30 * COLUMN_WIDTH + STREAK_WIDTH;

function getDatePoint(date) {
  const [, month, day] = date.split('-').map(Number);
  return [STREAK_WIDTH / 2 + (day - 1) * COLUMN_WIDTH, (month - 0.5) * ROW_HEIGHT];
}

// A round cap turns each very short segment into a dot, so one Path draws them all.
function buildDotPath(dates) {
  return dates.map((date) => `M${getDatePoint(date)}h0.01`).join('');
}

function buildStreakPath(streak) {
  return groups(listDates(streak), (date) => date.slice(0, 7))
    .map(([, dates]) => `M${getDatePoint(dates[0])}L${getDatePoint(dates.at(-1))}h0.01`)
    .join('');
}

/** countStartDate is set when some of goalDates precede the date from which streaks count. */
export default function YearStreakCard({ streak, goalDates, countStartDate, range }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const layers = [
    { d: buildDotPath(listDates(range)), stroke: colors.outline, strokeWidth: 3.5 },
    { d: buildDotPath(goalDates), stroke: colors.orange, strokeWidth: 6 },
    { d: buildStreakPath(streak), stroke: colors.gold, strokeWidth: STREAK_WIDTH },
    { d: buildDotPath(listDates(streak)), stroke: colors.onAccent, strokeWidth: 4 },
  ];

  return (
    <>
      <FlameDrawing size={150} style={styles.flame} />
      <CardHeadline
        lead={t('stories.yearStreak.lead')}
        value={locale.formatNumber(streak.dayCount)}
        unit={t('stories.units.streak', { count: streak.dayCount })}
      />
      <CanvasView aria-hidden style={styles.grid}>
        <CanvasView>
          {listBucketRanges('year', range).map(({ startDate }) => (
            <CanvasText key={startDate} size={12} color="onSurfaceVariant" style={styles.month}>
              {locale.formatMonth(startDate, 'abbreviated')}
            </CanvasText>
          ))}
        </CanvasView>
        <CanvasDrawing width={GRID_WIDTH} height={12 * ROW_HEIGHT} isDirectional>
          {layers.map((layer) => (
            <Path key={layer.stroke} fill="none" strokeLinecap="round" {...layer} />
          ))}
        </CanvasDrawing>
      </CanvasView>
      <CanvasView>
        <CanvasText size={18} weight="bold">
          {formatDateRange(locale, streak)}
        </CanvasText>
        <CanvasText size={13} color="onSurfaceVariant">
          {t('stories.goalDays', { count: goalDates.length })}
        </CanvasText>
        {countStartDate && (
          <CanvasText size={11} color="onSurfaceVariant">
            {t('stories.yearStreak.countStart', { date: locale.formatDayMonth(countStartDate) })}
          </CanvasText>
        )}
      </CanvasView>
    </>
  );
}

const styles = {
  flame: { position: 'absolute', top: 0, end: 8 },
  grid: { flexDirection: 'row', justifyContent: 'space-between' },
  month: { lineHeight: ROW_HEIGHT },
};
