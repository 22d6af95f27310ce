// The target of an active plan, what remains, and a progress bar.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { calculatePlanProgress } from '../../domain/weight/weightPlan';
import { useWeightFormatters } from '../../hooks/useWeight';
import { AppText, ProgressBar, Row } from '../common';

export default function TargetProgress({ plan, currentKg }) {
  const { t } = useLocale();
  const { weightUnit, formatWeight, formatWeightGap } = useWeightFormatters();
  const targetLabel = t('weight.plan.target', { weight: formatWeight(plan.targetKg) });

  return (
    <View style={styles.progress}>
      <Row isWrapping gap="xs" style={styles.labels}>
        <AppText variant="caption" weight="bold">
          {targetLabel}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('weight.plan.remaining', {
            value: formatWeightGap(currentKg, plan.targetKg),
            unit: weightUnit,
          })}
        </AppText>
      </Row>
      <ProgressBar
        color="cyan"
        height={8}
        progress={calculatePlanProgress(plan, currentKg)}
        label={targetLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: { justifyContent: 'space-between' },
});
