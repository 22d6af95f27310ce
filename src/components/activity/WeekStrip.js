// The seven days of this week as rings. With `isPressable`, each one opens Day Detail.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday, getWeekRange, listDates } from '../../domain/dates';
import { useDaySummary } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';
import { AppText, Icon } from '../common';
import DayButton from './DayButton';
import DayRing from './DayRing';

function WeekStripDay({ date, isToday, isPressable }) {
  const { formatWeekday } = useLocale();
  const day = useDaySummary(date);
  const Container = isPressable ? DayButton : View;
  const containerProps = isPressable ? { day } : { 'aria-hidden': true };

  return (
    <Container style={styles.day} {...containerProps}>
      <DayRing day={day} strokeWidth={4}>
        {day.goalMet && <Icon name="checkmark-sharp" size={16} color="accent" />}
        {!day.goalMet && day.isRestDay && <Icon name="cafe" size={14} color="cyan" />}
      </DayRing>
      <AppText
        variant="label"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'onSurface' : 'onSurfaceVariant'}
        isFixedSize
      >
        {formatWeekday(getWeekday(date), 'abbreviated')}
      </AppText>
    </Container>
  );
}

export default function WeekStrip({ isPressable = false }) {
  const today = useToday();

  return (
    <View style={styles.week}>
      {listDates(getWeekRange(today)).map((date) => (
        <WeekStripDay key={date} date={date} isToday={date === today} isPressable={isPressable} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -spacing.md },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
