// The current streak and the seven days of this week.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday, getWeekRange, listDates } from '../../domain/dates';
import { useDaySummary, useProgress } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';
import DayButton from '../activity/DayButton';
import MiniRing from '../charts/MiniRing';
import { AppText, Card, CardHeader, Icon } from '../common';

function WeekStripDay({ date, isToday }) {
  const { formatWeekday } = useLocale();
  const day = useDaySummary(date);

  return (
    <DayButton day={day} style={styles.day}>
      <MiniRing size={34} progress={day.goalMet ? 1 : day.steps / day.stepGoal}>
        {day.goalMet && <Icon name="checkmark" size={16} color="accent" />}
        {!day.goalMet && day.isRestDay && <Icon name="cafe" size={14} color="onSurfaceVariant" />}
      </MiniRing>
      <AppText
        variant="label"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'onSurface' : 'onSurfaceVariant'}
        isFixedSize
      >
        {formatWeekday(getWeekday(date), 'abbreviated')}
      </AppText>
    </DayButton>
  );
}

/** `children` sit at the end of the title line. */
export default function StreakCard({ children }) {
  const { t } = useLocale();
  const today = useToday();
  const streak = useProgress((progress) => progress.currentStreak);

  return (
    <Card>
      <CardHeader
        icon="flame"
        iconColor={streak > 0 ? 'orange' : 'onSurfaceVariant'}
        title={t('today.streak', { count: streak })}
        titleTestID="today-streak"
      >
        {children}
      </CardHeader>
      <View style={styles.week}>
        {listDates(getWeekRange(today)).map((date) => (
          <WeekStripDay key={date} date={date} isToday={date === today} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
