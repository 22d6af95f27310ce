// A pressable card with an exercise's still. `chip` wraps below the texts when they need the width,
// and `trailing` stays at the end.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText, Card, Row } from '../common';
import ExerciseThumbnail from './ExerciseThumbnail';

export default function ThumbnailCard({
  exerciseKey,
  sex,
  thumbnailSize = 72,
  overline,
  title,
  subtitle,
  chip,
  trailing,
  style,
  ...cardProps
}) {
  const label = [overline, title, subtitle].filter(Boolean).join(', ');

  return (
    <Card label={label} style={[styles.card, style]} {...cardProps}>
      <ExerciseThumbnail exerciseKey={exerciseKey} sex={sex} size={thumbnailSize} />
      <Row isWrapping gap="xs" style={styles.content}>
        <View style={styles.texts}>
          {overline && (
            <AppText variant="caption" color="onSurfaceVariant">
              {overline}
            </AppText>
          )}
          <AppText variant="cardTitle">{title}</AppText>
          {subtitle && (
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
        </View>
        {chip}
      </Row>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingEnd: spacing.md },
  content: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
