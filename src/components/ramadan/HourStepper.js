// Steps `hour` through the ordered list `hours`.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { AppText, IconButton, Row } from '../common';

export default function HourStepper({ label, hours, hour, onChange }) {
  const { t, formatHour } = useLocale();
  const index = hours.indexOf(hour);

  return (
    <Row isWrapping style={styles.row}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <Row>
        <IconButton
          icon="remove"
          label={t('ramadan.reminders.earlier', { label })}
          isDisabled={index <= 0}
          onPress={() => onChange(hours[index - 1])}
        />
        <AppText variant="cardTitle" align="center" aria-live="polite" style={styles.value}>
          {formatHour(hour)}
        </AppText>
        <IconButton
          icon="add"
          label={t('ramadan.reminders.later', { label })}
          isDisabled={index === hours.length - 1}
          onPress={() => onChange(hours[index + 1])}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  value: { minWidth: 72 },
});
