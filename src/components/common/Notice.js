// A quiet inline message, with at most one action.
import { StyleSheet, View } from 'react-native';
import { getTintStyle, radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

export default function Notice({
  icon = 'information-circle-outline',
  color = 'onSurfaceVariant',
  message,
  actionLabel,
  onAction,
  testID,
}) {
  const { colors } = useTheme();

  return (
    <Row gap="md" testID={testID} style={[styles.notice, getTintStyle(colors[color])]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
        {onAction && (
          <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
            <AppText variant="caption" weight="bold" color="accent">
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.tile },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -spacing.md },
});
