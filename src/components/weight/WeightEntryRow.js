// One weight in the list. An entry of another app is read-only and says where to change it.
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useWeightFormatters } from '../../hooks/useWeight';
import { isolateText } from '../../i18n/bidi';
import { AppText, Card, Icon, Row } from '../common';
import WeightChangeChip from './WeightChangeChip';

export default function WeightEntryRow({ entry, previousKg = entry.kg, onEdit }) {
  const { t, formatTimeOfDay } = useLocale();
  const { formatRelativeDate } = useDateLabels();
  const { formatWeight } = useWeightFormatters();
  const storeName = useHealthStoreName();

  const isEditable = entry.clientId !== null;
  const weight = formatWeight(entry.kg);
  const time = t('common.joined', {
    first: formatRelativeDate(entry.date),
    second: formatTimeOfDay(entry.time),
  });
  const source = entry.sourceName ? isolateText(entry.sourceName) : t('weight.otherApp');
  const cardProps = isEditable
    ? { label: t('common.joined', { first: weight, second: time }), onPress: onEdit }
    : { accessible: true };

  return (
    <Card {...cardProps} testID="weight-entry" style={styles.card}>
      <Row>
        <AppText variant="cardTitle" style={styles.weight}>
          {weight}
        </AppText>
        <WeightChangeChip previousKg={previousKg} kg={entry.kg} />
        <Icon
          name={isEditable ? 'create-outline' : 'lock-closed-outline'}
          size={18}
          color="onSurfaceVariant"
        />
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {time}
      </AppText>
      {!isEditable && (
        <AppText variant="label" weight="regular" color="onSurfaceVariant">
          {t('weight.readOnly', { source, storeName })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  weight: { flex: 1 },
});
