// Explains why a metric has no chart. It is shorter than EmptyState, so that the Health tab shows
// all three metrics at once.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AppText, Button, IconTile, Row } from '../common';

/** Each of `actions` holds the props of a Button. */
export default function MetricState({ icon, color, title, message, actions }) {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <>
      <Row gap="lg">
        <View style={styles.texts}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {message}
          </AppText>
        </View>
        {!isNarrowScreen && <IconTile icon={icon} color={color} size={56} />}
      </Row>
      <Row isWrapping>
        {actions.map((action) => (
          <Button key={action.label} isCompact variant="secondary" {...action} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
});
