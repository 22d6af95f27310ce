// A day in a week strip or calendar. It speaks the day's result and opens Day Detail.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { useToday } from '../../hooks/useClock';
import { Touchable } from '../common';

export default function DayButton({ day, ...touchableProps }) {
  const { t, formatDayMonth } = useLocale();
  const navigation = useNavigation();
  const today = useToday();

  const label = [
    formatDayMonth(day.date),
    t('common.steps', { count: day.steps }),
    day.goalMet && t('today.goalMet'),
    day.isRestDay && t('today.restDay'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      disabled={day.date > today}
      onPress={() => navigation.navigate('DayDetail', { date: day.date })}
      {...touchableProps}
    />
  );
}
