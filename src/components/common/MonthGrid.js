// A Gregorian or Hijri month laid out in weeks from Saturday to Friday.
import { groups } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday, getWeekRange, listDates } from '../../domain/dates';
import AppText from './AppText';

/** Calls renderDay(date, dayNumber) for each date of `range`. dayNumber starts at 1. */
export default function MonthGrid({ range, renderDay }) {
  const { formatWeekday } = useLocale();
  const monthDates = listDates(range);
  const gridDates = listDates({
    startDate: getWeekRange(range.startDate).startDate,
    endDate: getWeekRange(range.endDate).endDate,
  });
  const weeks = groups(gridDates, (_, index) => Math.floor(index / 7));

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {gridDates.slice(0, 7).map((date) => (
          <AppText
            key={date}
            variant="label"
            weight="regular"
            color="onSurfaceVariant"
            align="center"
            isFixedSize
            style={styles.cell}
          >
            {formatWeekday(getWeekday(date), 'abbreviated')}
          </AppText>
        ))}
      </View>
      {weeks.map(([weekIndex, dates]) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {monthDates.includes(date) && renderDay(date, monthDates.indexOf(date) + 1)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.xs },
  cell: { flex: 1 },
});
