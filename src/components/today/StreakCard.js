// The current streak and the seven days of this week.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday, getWeekRange, listDates } from '../../domain/dates';
import { useDaySummary, useProgress } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';
import DayButton from '../activity/DayButton';
import MiniRing from '../charts/MiniRing';
import { AppText, Card, CardHeader, Divider, Icon, Touchable } from '../common';
import StreakStatus from './StreakStatus';

function WeekStripDay({ date, isToday }) {
  const { formatWeekday } = useLocale();
  const day = useDaySummary(date);

  return (
    <DayButton day={day} style={styles.day}>
      <MiniRing size={34} progress={day.goalMet ? 1 : day.steps / day.stepGoal}>
        {day.goalMet && <Icon name="checkmark" size={16} color="accent" />}
        {!day.goalMet && day.isRestDay && <Icon name="cafe" size={14} color="cyan" />}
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

export default function StreakCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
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
        <Touchable
          label={t('today.history')}
          onPress={() => navigation.navigate('History')}
          style={styles.historyLink}
          testID="open-history"
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {t('today.history')}
          </AppText>
          <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
        </Touchable>
      </CardHeader>
      <View style={styles.week}>
        {listDates(getWeekRange(today)).map((date) => (
          <WeekStripDay key={date} date={date} isToday={date === today} />
        ))}
      </View>
      <Divider />
      <StreakStatus />
    </Card>
  );
}

const styles = StyleSheet.create({
  historyLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  week: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
