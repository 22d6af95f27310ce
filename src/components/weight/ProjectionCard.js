// The projected end date and the daily targets. `projection` is null while the form is incomplete.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useWeightFormatters } from '../../hooks/useWeight';
import { AppText, Card, Divider, StatRow } from '../common';

const MISSING_VALUE = '–';

export default function ProjectionCard({ projection, currentKg, targetKg }) {
  const { t, formatFullDate, formatNumber } = useLocale();
  const { weightUnit, formatPaceValue, formatWeightGap } = useWeightFormatters();

  const stats = [
    {
      value: projection?.dailyKcal ? formatNumber(projection.dailyKcal) : MISSING_VALUE,
      label: t('weight.plan.dailyKcal'),
      icon: 'flame',
      color: 'orange',
      testID: 'plan-daily-kcal',
    },
    {
      value: projection ? formatPaceValue(projection.weeklyKg) : MISSING_VALUE,
      label: t('weight.plan.weeklyPace', { unit: weightUnit }),
      icon: 'speedometer',
      color: 'blue',
      testID: 'plan-weekly-pace',
    },
    {
      value: projection ? formatWeightGap(currentKg, targetKg) : MISSING_VALUE,
      label: t('weight.plan.toTarget', { unit: weightUnit }),
      icon: 'flag',
      color: 'cyan',
    },
  ];

  function formatCaption() {
    if (!projection) return t('weight.form.incomplete');
    if (projection.weekCount === 0) return t('weight.plan.overdue');
    return t('weight.plan.weeks', { count: projection.weekCount });
  }

  return (
    <Card latticeColor="cyan" aria-live="polite">
      <View accessible style={styles.date}>
        <AppText variant="caption" weight="bold" color="cyan" align="center">
          {t('weight.plan.projectedDate')}
        </AppText>
        <AppText variant="title" align="center" testID="plan-projected-date">
          {projection ? formatFullDate(projection.projectedDate) : MISSING_VALUE}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {formatCaption()}
        </AppText>
      </View>
      <Divider />
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { alignItems: 'center' },
});
