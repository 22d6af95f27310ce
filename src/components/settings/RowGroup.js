// A card of rows with dividers between them, under an optional `title` and above a `footnote`.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText, Card, Divider } from '../common';

export default function RowGroup({ title, footnote, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <AppText
          variant="caption"
          weight="bold"
          color="onSurfaceVariant"
          role="heading"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  card: { paddingVertical: spacing.md },
  footnote: { paddingHorizontal: spacing.xs },
});
