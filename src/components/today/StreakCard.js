// The current streak and the seven days of this week.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useProgress } from '../../hooks/useActivity';
import CalendarCard from '../activity/CalendarCard';
import WeekStrip from '../activity/WeekStrip';
import { AppText, CardHeader, Divider, Icon, Touchable } from '../common';
import StreakStatus from './StreakStatus';

export default function StreakCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const streak = useProgress((progress) => progress.currentStreak);

  return (
    <CalendarCard>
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
      <WeekStrip isPressable />
      <Divider />
      <StreakStatus />
    </CalendarCard>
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
});
