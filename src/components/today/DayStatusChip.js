// Marks a day that met its goal, or else one that is a rest day.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useDaySummary } from '../../hooks/useActivity';
import { Chip } from '../common';

export default function DayStatusChip({ date }) {
  const { t } = useLocale();
  const { goalMet, isRestDay } = useDaySummary(date);

  if (goalMet) {
    return <Chip icon="checkmark" color="accent" label={t('today.goalMet')} style={styles.chip} />;
  }
  return (
    isRestDay && <Chip icon="cafe" color="cyan" label={t('today.restDay')} style={styles.chip} />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
