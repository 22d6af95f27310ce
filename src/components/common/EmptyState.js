// Explains why there is nothing to show, with at most one action.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Button from './Button';
import CenteredMessage from './CenteredMessage';
import IconTile from './IconTile';

export default function EmptyState({ icon, color, title, message, actionLabel, onAction, testID }) {
  return (
    <View testID={testID} style={styles.container}>
      <IconTile icon={icon} color={color} size={56} />
      <View style={styles.texts}>
        <CenteredMessage titleVariant="cardTitle" title={title} message={message} />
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
