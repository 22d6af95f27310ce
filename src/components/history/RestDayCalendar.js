// A calendar whose days are checkboxes. Days before yesterday are shown but cannot change.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { addDaysToDate, getEarlierDate, getMonthRange, isDateInRange } from '../../domain/dates';
import { getEditableRestRange } from '../../domain/history/restDays';
import { useToday } from '../../hooks/useClock';
import CalendarCard from '../activity/CalendarCard';
import { AppText, MonthGrid, PeriodStepper, Touchable } from '../common';

export default function RestDayCalendar({ restDates, onToggleDate }) {
  const styles = useStyles(createStyles);
  const locale = useLocale();
  const today = useToday();
  const [range, setRange] = useState(() => getMonthRange(today));
  const editableRange = getEditableRestRange(today);
  const firstDate = restDates.reduce(getEarlierDate, editableRange.startDate);
  const showPreviousMonth = () => setRange(getMonthRange(addDaysToDate(range.startDate, -1)));
  const showNextMonth = () => setRange(getMonthRange(addDaysToDate(range.endDate, 1)));

  function renderDay(date, dayNumber) {
    const isRestDay = restDates.includes(date);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isRestDay}
        label={locale.formatWeekdayDate(date)}
        isDisabled={!isDateInRange(date, editableRange)}
        onPress={() => onToggleDate(date)}
        style={styles.day}
        testID={`rest-day-${date}`}
      >
        <View style={[styles.marker, date === today && styles.today, isRestDay && styles.checked]}>
          <AppText
            weight="bold"
            align="center"
            color={isRestDay ? 'onAccent' : 'onSurface'}
            isFixedSize
          >
            {locale.formatDigits(dayNumber)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <CalendarCard>
      <PeriodStepper
        title={locale.formatMonthYear(range.startDate)}
        previousLabel={locale.t('history.month.previous')}
        nextLabel={locale.t('history.month.next')}
        onPrevious={range.startDate > firstDate ? showPreviousMonth : undefined}
        onNext={range.endDate < editableRange.endDate ? showNextMonth : undefined}
      />
      <MonthGrid range={range} renderDay={renderDay} />
    </CalendarCard>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    day: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
    marker: { justifyContent: 'center', width: 36, height: 36, borderRadius: radii.round },
    today: { borderWidth: 1.5, borderColor: colors.onSurface },
    checked: { backgroundColor: colors.cyan },
  });
