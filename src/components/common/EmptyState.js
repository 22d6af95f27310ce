// Explains why there is nothing to show, with at most one action.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

export default function EmptyState({ icon, color, title, message, actionLabel, onAction, testID }) {
  return (
    <View testID={testID} style={styles.container}>
      <IconTile icon={icon} color={color} size={56} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {onAction && <Button isCompact label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { gap: spacing.xs, width: '100%', maxWidth: 320 },
});
