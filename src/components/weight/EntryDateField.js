// The date of a weight: today, yesterday, or any earlier date from a calendar.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { addDaysToDate } from '../../domain/dates';
import { EARLIEST_WEIGHT_DATE } from '../../domain/weight/weightLimits';
import { useToday } from '../../hooks/useClock';
import { useDateLabels } from '../../hooks/useDateLabels';
import { AppText, ChoiceTile, Icon, Row, Sheet } from '../common';
import CalendarPicker from './CalendarPicker';

export default function EntryDateField({ date, onChange }) {
  const { t } = useLocale();
  const { formatRelativeDate } = useDateLabels();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const recentDates = [today, addDaysToDate(today, -1)];
  const isOtherDate = !recentDates.includes(date);
  const otherDateLabel = isOtherDate ? formatRelativeDate(date) : t('weight.date.other');
  const otherDateColor = isOtherDate ? 'accent' : 'onSurface';

  function handleSelect(selectedDate) {
    setIsCalendarOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <View style={styles.field}>
        <AppText variant="caption" weight="bold" color="onSurfaceVariant">
          {t('weight.date.label')}
        </AppText>
        <Row isWrapping role="radiogroup" aria-label={t('weight.date.label')}>
          {recentDates.map((recentDate) => (
            <ChoiceTile
              key={recentDate}
              label={formatRelativeDate(recentDate)}
              isSelected={recentDate === date}
              onPress={() => handleSelect(recentDate)}
              style={styles.tile}
            />
          ))}
          <ChoiceTile
            label={otherDateLabel}
            isSelected={isOtherDate}
            onPress={() => setIsCalendarOpen(true)}
            testID="weight-other-date"
            style={styles.tile}
          >
            <Row>
              <Icon name="calendar-outline" size={18} color={otherDateColor} />
              <AppText weight="bold" color={otherDateColor}>
                {otherDateLabel}
              </AppText>
            </Row>
          </ChoiceTile>
        </Row>
      </View>
      {isCalendarOpen && (
        <Sheet title={t('weight.date.title')} onClose={() => setIsCalendarOpen(false)}>
          <CalendarPicker
            selectedDate={date}
            range={{ startDate: EARLIEST_WEIGHT_DATE, endDate: today }}
            onSelect={handleSelect}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  tile: { flexGrow: 1 },
});
