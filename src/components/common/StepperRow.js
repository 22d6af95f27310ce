// A titled value between minus and plus buttons. `onStep` receives -1 or 1.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

export default function StepperRow({ title, subtitle, value, isAtMinimum, isAtMaximum, onStep }) {
  const { t } = useLocale();

  return (
    <Row isWrapping>
      <View style={styles.titles}>
        <AppText weight="bold">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { title })}
          isDisabled={isAtMinimum}
          onPress={() => onStep(-1)}
        />
        <View accessible aria-live="polite" style={styles.value}>
          <AppText variant="cardTitle" align="center">
            {value}
          </AppText>
        </View>
        <IconButton
          icon="add"
          label={t('common.increase', { title })}
          isDisabled={isAtMaximum}
          onPress={() => onStep(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { minWidth: 96 },
  controls: { flexGrow: 1, flexBasis: 184 },
  value: { flex: 1 },
});
