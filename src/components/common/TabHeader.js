// The large title of a tab, with an optional `overline` and buttons as `children`.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Row from './Row';

export default function TabHeader({ title, overline, children }) {
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        {overline && (
          <AppText variant="caption" color="onSurfaceVariant" isFixedSize>
            {overline}
          </AppText>
        )}
        <AppText variant="title" role="heading" isFixedSize>
          {title}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1 },
});
