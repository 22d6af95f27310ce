// The weekdays with reminders. `onChange` receives a function from the reminder to its changes.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useToast } from '../../context/ToastContext';
import { toggleWeekday } from '../../domain/reminders/changes';
import { useSettings } from '../../hooks/useSettings';
import { AppText, ChoiceTile, Row } from '../common';

const WEEKDAYS_FROM_SATURDAY = [6, 0, 1, 2, 3, 4, 5];

export default function WeekdayPicker({ onChange }) {
  const { t, formatWeekday } = useLocale();
  const showToast = useToast();
  const { days } = useSettings().reminder;

  function handleWeekdayPress(weekday) {
    if (days.length === 1 && days[0] === weekday) {
      showToast(t('reminders.days.required'), { isError: true });
    } else {
      onChange((reminder) => toggleWeekday(reminder, weekday));
    }
  }

  return (
    <Row isWrapping testID="reminders-weekdays">
      {WEEKDAYS_FROM_SATURDAY.map((weekday) => (
        <ChoiceTile
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday)}
          isSelected={days.includes(weekday)}
          onPress={() => handleWeekdayPress(weekday)}
          style={styles.weekday}
        >
          <AppText
            variant="caption"
            weight="bold"
            color={days.includes(weekday) ? 'accent' : 'onSurfaceVariant'}
          >
            {formatWeekday(weekday, 'abbreviated')}
          </AppText>
        </ChoiceTile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, minWidth: '22%', paddingHorizontal: spacing.xs },
});
