// Picks a date within `range`. Its title switches from the days of a month to the months of a year.
// The system pickers are not used because they ignore the app's language, digits and week start.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import {
  addDaysToDate,
  addMonthsToDate,
  getMonthRange,
  getYearRange,
  isDateInRange,
} from '../../domain/dates';
import { AppText, Button, IconButton, MonthGrid, Row, Touchable } from '../common';

// Every page has the height of six weeks, so the arrows stay in place from page to page.
const WEEK_COUNT = 6;
const WEEKDAY_ROW_HEIGHT = 24;
const GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + WEEK_COUNT * sizes.touchTarget;

function CalendarCell({ text, isSelected, style, ...touchableProps }) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.cell, style, isSelected && { backgroundColor: colors.accent }]}
      {...touchableProps}
    >
      <AppText
        isFixedSize
        weight="bold"
        align="center"
        color={isSelected ? 'onAccent' : 'onSurface'}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

function DayGrid({ pageRange, range, selectedDate, onSelect }) {
  const { formatDigits, formatFullDate } = useLocale();

  return (
    <MonthGrid
      range={pageRange}
      renderDay={(date, dayNumber) => (
        <CalendarCell
          text={formatDigits(dayNumber)}
          label={formatFullDate(date)}
          isSelected={date === selectedDate}
          isDisabled={!isDateInRange(date, range)}
          onPress={() => onSelect(date)}
          style={styles.day}
        />
      )}
    />
  );
}

function YearGrid({ pageRange, range, selectedDate, onSelect }) {
  const { formatMonth, formatMonthYear } = useLocale();
  const dates = Array.from({ length: 12 }, (_, index) =>
    addMonthsToDate(pageRange.startDate, index),
  );

  return (
    <View style={styles.yearGrid}>
      {dates.map((date) => (
        <CalendarCell
          key={date}
          text={formatMonth(date)}
          label={formatMonthYear(date)}
          isSelected={isDateInRange(selectedDate, getMonthRange(date))}
          isDisabled={date > range.endDate}
          onPress={() => onSelect(date)}
          style={styles.month}
        />
      ))}
    </View>
  );
}

export default function CalendarPicker({ selectedDate, range, onSelect }) {
  const { t, formatMonthYear, formatYear } = useLocale();
  const [pageDate, setPageDate] = useState(selectedDate);
  const [isYearPage, setIsYearPage] = useState(false);
  const pageRange = isYearPage ? getYearRange(pageDate) : getMonthRange(pageDate);
  const gridProps = { pageRange, range, selectedDate };

  function handleMonthSelect(date) {
    setPageDate(date);
    setIsYearPage(false);
  }

  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t(isYearPage ? 'weight.date.previousYear' : 'weight.date.previousMonth')}
          isDisabled={pageRange.startDate <= range.startDate}
          onPress={() => setPageDate(addDaysToDate(pageRange.startDate, -1))}
          testID="calendar-previous"
        />
        <Button
          isCompact
          variant="secondary"
          icon={isYearPage ? 'chevron-up' : 'chevron-down'}
          label={isYearPage ? formatYear(pageDate) : formatMonthYear(pageDate)}
          onPress={() => setIsYearPage(!isYearPage)}
          testID="calendar-title"
          style={styles.title}
        />
        <IconButton
          icon="chevron-forward"
          label={t(isYearPage ? 'weight.date.nextYear' : 'weight.date.nextMonth')}
          isDisabled={pageRange.endDate >= range.endDate}
          onPress={() => setPageDate(addDaysToDate(pageRange.endDate, 1))}
        />
      </Row>
      <View style={styles.page}>
        {isYearPage ? (
          <YearGrid {...gridProps} onSelect={handleMonthSelect} />
        ) : (
          <DayGrid {...gridProps} onSelect={onSelect} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.md },
  title: { flex: 1 },
  page: { height: GRID_HEIGHT },
  yearGrid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
  cell: { justifyContent: 'center', borderRadius: radii.tile },
  day: { height: sizes.touchTarget },
  month: { width: '33.33%', height: sizes.button },
});
