// The name of a period between previous and next buttons. A missing handler disables its button.
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

export default function PeriodStepper({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}) {
  return (
    <Row>
      <IconButton
        icon="arrow-back"
        label={previousLabel}
        isDisabled={!onPrevious}
        onPress={onPrevious}
        testID="period-previous"
      />
      <View accessible aria-live="polite" style={styles.titles}>
        <AppText variant="cardTitle" align="center">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        icon="arrow-forward"
        label={nextLabel}
        isDisabled={!onNext}
        onPress={onNext}
        testID="period-next"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
