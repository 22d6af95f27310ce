// The choice of a weekly pace.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { WEEKLY_PACES_KG } from '../../domain/weight/weightLimits';
import { useWeightFormatters } from '../../hooks/useWeight';
import { AppText, ChoiceTile } from '../common';

const PACE_NAMES = ['gentle', 'steady', 'brisk'];

export default function PacePicker({ weeklyKg, onChange }) {
  const { t } = useLocale();
  const { weightUnit, formatPaceValue } = useWeightFormatters();

  return (
    <View style={styles.picker}>
      <AppText variant="caption" weight="bold" color="onSurfaceVariant">
        {t('weight.form.pace')}
      </AppText>
      <View role="radiogroup" aria-label={t('weight.form.pace')} style={styles.options}>
        {WEEKLY_PACES_KG.map((paceKg, index) => {
          const isSelected = paceKg === weeklyKg;
          const amount = `${formatPaceValue(paceKg)} ${weightUnit}`;
          const name = t(`weight.form.paces.${PACE_NAMES[index]}`);
          return (
            <ChoiceTile
              key={paceKg}
              label={t('common.joined', { first: amount, second: name })}
              isSelected={isSelected}
              onPress={() => onChange(paceKg)}
              testID={`plan-pace-${PACE_NAMES[index]}`}
              style={styles.option}
            >
              <AppText weight="bold" align="center" color={isSelected ? 'accent' : 'onSurface'}>
                {amount}
              </AppText>
              <AppText variant="caption" align="center" color="onSurfaceVariant">
                {name}
              </AppText>
            </ChoiceTile>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, paddingHorizontal: spacing.xs },
});
