// The weekdays with reminders. `onChange` receives a function from the reminder to its changes.
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { toggleWeekday } from '../../domain/reminders/changes';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSettings } from '../../hooks/useSettings';
import { AppText, Icon, Touchable } from '../common';

const WEEKDAYS_FROM_SATURDAY = [6, 0, 1, 2, 3, 4, 5];
const CIRCLE_SIZE = 34;
const SINGLE_ROW_MIN_WIDTH = WEEKDAYS_FROM_SATURDAY.length * sizes.touchTarget;

function WeekdayCheckbox({ weekday, isChecked, onPress, style }) {
  const { formatWeekday } = useLocale();
  const { colors } = useTheme();
  const circleColors = isChecked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.onSurfaceVariant };

  return (
    <Touchable
      role="checkbox"
      label={formatWeekday(weekday)}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.weekday, style]}
    >
      <View style={[styles.circle, circleColors]}>
        {isChecked && <Icon name="checkmark" color="onAccent" />}
      </View>
      <AppText isFixedSize variant="label" color={isChecked ? 'onSurface' : 'onSurfaceVariant'}>
        {formatWeekday(weekday, 'abbreviated')}
      </AppText>
    </Touchable>
  );
}

export default function WeekdayPicker({ onChange }) {
  const { t } = useLocale();
  const showToast = useToast();
  const { days } = useSettings().reminder;
  const [{ width }, handleLayout] = useLayoutSize({ width: SINGLE_ROW_MIN_WIDTH });

  function handleWeekdayPress(weekday) {
    if (days.length === 1 && days[0] === weekday) {
      showToast(t('reminders.days.required'), { isError: true });
    } else {
      onChange((reminder) => toggleWeekday(reminder, weekday));
    }
  }

  return (
    <View testID="reminders-weekdays" onLayout={handleLayout} style={styles.week}>
      {WEEKDAYS_FROM_SATURDAY.map((weekday) => (
        <WeekdayCheckbox
          key={weekday}
          weekday={weekday}
          isChecked={days.includes(weekday)}
          onPress={() => handleWeekdayPress(weekday)}
          style={width < SINGLE_ROW_MIN_WIDTH ? styles.twoRowCell : styles.singleRowCell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the card's padding to the seven touch targets.
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.md,
  },
  singleRowCell: { flex: 1 },
  twoRowCell: { width: '24%' },
  weekday: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.round,
    borderWidth: 1.5,
  },
});
