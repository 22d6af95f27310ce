// The weight as a large figure between minus and plus buttons, which start from `initialKg` while
// `value` is not a weight. The remaining props are those of TextField.
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { parseWeightKg, shiftWeightKg } from '../../domain/weight/weightEntry';
import { useSettings } from '../../hooks/useSettings';
import { useWeightFormatters } from '../../hooks/useWeight';
import { isolateLtr } from '../../i18n/bidi';
import { IconButton, TextField } from '../common';

// Dashes, because 0.0 in Arabic-Indic digits looks like a percent sign.
const PLACEHOLDER = isolateLtr('--.-');

export default function WeightField({ value, initialKg, onChangeText, ...fieldProps }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { units } = useSettings();
  const { weightUnit, formatWeightValue } = useWeightFormatters();

  function renderStepButton(direction, icon, labelKey) {
    const kg = parseWeightKg(value, units) ?? initialKg;
    return (
      <IconButton
        icon={icon}
        label={t(labelKey)}
        onPress={() => onChangeText(formatWeightValue(shiftWeightKg(kg, units, direction)))}
        style={{ backgroundColor: colors.surface }}
      />
    );
  }

  return (
    <TextField
      isLarge
      selectTextOnFocus
      inputMode="decimal"
      label={t('weight.entry.label', { unit: weightUnit })}
      aria-label={t('health.weight.title')}
      accessibilityHint={weightUnit}
      value={value}
      placeholder={PLACEHOLDER}
      leading={renderStepButton(-1, 'remove', 'weight.entry.decrease')}
      trailing={renderStepButton(1, 'add', 'weight.entry.increase')}
      onChangeText={onChangeText}
      testID="weight-input"
      {...fieldProps}
    />
  );
}
