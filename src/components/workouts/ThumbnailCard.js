// A pressable card with an exercise's still. `chip` wraps below the texts when they need the width,
// and `trailing` stays at the end. Without either, the card ends in a chevron.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AppText, Card, Icon, Row } from '../common';
import ExerciseThumbnail from './ExerciseThumbnail';

const NARROW_THUMBNAIL_SIZE = 52;

export default function ThumbnailCard({
  exerciseKey,
  sex,
  thumbnailSize = 72,
  overline,
  title,
  subtitle,
  chip,
  trailing = !chip && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />,
  style,
  ...cardProps
}) {
  const size = useIsNarrowScreen() ? NARROW_THUMBNAIL_SIZE : thumbnailSize;
  const label = [overline, title, subtitle].filter(Boolean).join(', ');

  return (
    <Card label={label} style={[styles.card, style]} {...cardProps}>
      <ExerciseThumbnail exerciseKey={exerciseKey} sex={sex} size={size} />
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
