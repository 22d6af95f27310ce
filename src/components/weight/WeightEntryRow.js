// One weight in the list. An entry of another app is read-only and says where to change it.
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useWeightFormatters } from '../../hooks/useWeight';
import { isolateText } from '../../i18n/bidi';
import { AppText, Card, Chip, Icon, Row } from '../common';

export default function WeightEntryRow({ entry, previousKg = entry.kg, onEdit }) {
  const { t, formatTimeOfDay } = useLocale();
  const { formatRelativeDate } = useDateLabels();
  const { formatWeight, formatWeightChange } = useWeightFormatters();
  const storeName = useHealthStoreName();

  const isEditable = entry.clientId !== null;
  const weight = formatWeight(entry.kg);
  const change = formatWeightChange(previousKg, entry.kg);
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
        <View style={styles.texts}>
          <AppText variant="cardTitle">{weight}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {time}
          </AppText>
        </View>
        {change && <Chip label={change} color={entry.kg < previousKg ? 'cyan' : undefined} />}
        <Icon
          name={isEditable ? 'create-outline' : 'lock-closed-outline'}
          size={18}
          color="onSurfaceVariant"
        />
      </Row>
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
  texts: { flex: 1 },
});
