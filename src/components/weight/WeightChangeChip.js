// The change from `previousKg` to `kg`, optionally since `sinceDate`. An arrow replaces the sign,
// which in Arabic would stand between the number and its unit. Equal displayed values render nothing.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useWeightFormatters } from '../../hooks/useWeight';
import { Chip } from '../common';

const CHIP_PROPS_BY_DIRECTION = {
  loss: { icon: 'arrow-down', color: 'cyan' },
  gain: { icon: 'arrow-up' },
};

export default function WeightChangeChip({ previousKg, kg, sinceDate }) {
  const { t } = useLocale();
  const { formatDate } = useDateLabels();
  const { weightUnit, formatWeightGap, formatWeightValue } = useWeightFormatters();
  if (formatWeightValue(kg) === formatWeightValue(previousKg)) return null;

  const direction = kg < previousKg ? 'loss' : 'gain';
  const gap = formatWeightGap(Math.max(kg, previousKg), Math.min(kg, previousKg));
  const amount = `${gap} ${weightUnit}`;
  const change = sinceDate
    ? t('weight.change.since', { amount, date: formatDate(sinceDate) })
    : amount;

  return (
    <View role="img" aria-label={t(`weight.change.${direction}`, { change })} style={styles.chip}>
      <Chip label={change} {...CHIP_PROPS_BY_DIRECTION[direction]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
