// A month of small rings. Each day opens Day Detail.
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useDaySummary } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';
import DayButton from '../activity/DayButton';
import DayRing from '../activity/DayRing';
import { AppText, Icon, MonthGrid } from '../common';

function getDayColor({ goalMet, isRestDay }) {
  if (goalMet) return 'onSurface';
  return isRestDay ? 'cyan' : 'onSurfaceVariant';
}

function RingDay({ date, dayNumber }) {
  const { colors } = useTheme();
  const { formatDigits } = useLocale();
  const today = useToday();
  const day = useDaySummary(date);
  const contentColor = date === today ? 'background' : getDayColor(day);

  return (
    <DayButton day={day} style={styles.day}>
      <DayRing day={day} strokeWidth={date > today ? 1 : 3}>
        <View style={[styles.center, date === today && { backgroundColor: colors.onSurface }]}>
          {day.isRestDay && !day.goalMet ? (
            <Icon name="cafe" size={14} color={contentColor} />
          ) : (
            <AppText variant="label" color={contentColor} align="center" isFixedSize>
              {formatDigits(dayNumber)}
            </AppText>
          )}
        </View>
      </DayRing>
    </DayButton>
  );
}

export default function RingCalendar({ range }) {
  return (
    <MonthGrid
      range={range}
      renderDay={(date, dayNumber) => <RingDay date={date} dayNumber={dayNumber} />}
    />
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radii.round,
  },
});
