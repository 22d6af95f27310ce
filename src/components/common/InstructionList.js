// Numbered instructions.
import { StyleSheet, View } from 'react-native';
import { getTintStyle, radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Row from './Row';

export default function InstructionList({ instructions }) {
  const styles = useStyles(createStyles);
  const { formatNumber } = useLocale();

  return (
    <View style={styles.list}>
      {instructions.map((instruction, index) => (
        <Row key={instruction} accessible gap="md">
          <View style={styles.marker}>
            <AppText variant="label" color="accent" align="center" isFixedSize>
              {formatNumber(index + 1)}
            </AppText>
          </View>
          <AppText style={styles.instruction}>{instruction}</AppText>
        </Row>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { alignSelf: 'stretch', gap: spacing.sm },
    marker: {
      ...getTintStyle(colors.accent),
      justifyContent: 'center',
      width: 28,
      height: 28,
      borderRadius: radii.round,
    },
    instruction: { flex: 1 },
  });
