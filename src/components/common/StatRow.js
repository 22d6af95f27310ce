// Columns of figures, each { value, label, icon?, color?, testID? } with a formatted `value`.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function StatRow({ stats }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {stats.map(({ value, label, icon, color, testID }, index) => (
        <View key={index} accessible style={[styles.column, index > 0 && styles.divided]}>
          <Row gap="xs" isWrapping style={styles.valueLine}>
            {icon && <Icon name={icon} size={16} color={color} />}
            <AppText variant="heading" align="center" isFixedSize testID={testID}>
              {value}
            </AppText>
          </Row>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignSelf: 'stretch' },
    column: { flex: 1, paddingHorizontal: spacing.xs },
    divided: { borderStartWidth: 1, borderColor: colors.outline },
    valueLine: { justifyContent: 'center' },
  });
