// The difference from yesterday at the same clock time.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useYesterdayComparison } from '../../hooks/useStepBuckets';
import { Chip } from '../common';

export default function YesterdayChip() {
  const { t, formatPercent } = useLocale();
  const comparison = useYesterdayComparison();
  if (!comparison) return null;

  const { unit, amount } = comparison;
  if (amount === 0) return <Chip label={t('today.comparison.equal')} style={styles.chip} />;

  const isAhead = amount > 0;
  const magnitude = Math.abs(amount);
  return (
    <Chip
      icon={isAhead ? 'arrow-up' : 'arrow-down'}
      color={isAhead ? 'accent' : undefined}
      label={t(`today.comparison.${unit}.${isAhead ? 'more' : 'less'}`, {
        count: magnitude,
        percent: formatPercent(magnitude),
      })}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
