// A distance as a large figure with two decimals, beside its unit.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText } from '../common';

export default function DistanceReadout({ distanceM, variant, testID }) {
  const { distanceUnit, formatDistanceValue } = useLocale();

  return (
    <View accessible style={styles.readout}>
      <AppText variant={variant} isFixedSize testID={testID}>
        {formatDistanceValue(distanceM, 2)}
      </AppText>
      <AppText variant="heading" weight="regular" color="onSurfaceVariant" isFixedSize>
        {distanceUnit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'baseline', alignSelf: 'center', gap: spacing.sm },
});
