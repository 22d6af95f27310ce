// The smart notes that apply now, each with the user's figures and one suggestion.
import { StyleSheet } from 'react-native';
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useSmartNotes } from '../../hooks/useHealth';
import { AppText, Card, IconTile, LoadingState, Row, SkeletonBlock } from '../common';

const ICON_TILE_SIZE = 32;

function NoteCard({ icon, color, title, message, footnote, testID }) {
  return (
    <Card accessible testID={testID} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} color={color} size={ICON_TILE_SIZE} />
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {footnote && (
        <AppText variant="label" weight="regular" color="onSurfaceVariant">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

export default function SmartNotes() {
  const { t, formatDigits } = useLocale();
  const { notes, isPending, isConclusive } = useSmartNotes();

  if (notes.length > 0) {
    return notes.map(({ metric, figures }) => (
      <NoteCard
        key={metric}
        {...HEALTH_METRICS[metric]}
        title={t(`health.notes.${metric}.title`)}
        // The messages also state their fixed thresholds, in ASCII digits.
        message={formatDigits(t(`health.notes.${metric}.message`, figures))}
        footnote={t('health.notes.disclaimer')}
        testID={`smart-note-${metric}`}
      />
    ));
  }
  if (isPending) {
    return (
      <LoadingState>
        <Card style={styles.card}>
          <Row gap="md">
            <SkeletonBlock width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} />
            <SkeletonBlock width="60%" height={20} />
          </Row>
          <SkeletonBlock height={20} />
          <SkeletonBlock width="80%" height={20} />
        </Card>
      </LoadingState>
    );
  }
  return (
    isConclusive && (
      <NoteCard
        icon="leaf"
        title={t('health.notes.none.title')}
        message={t('health.notes.none.message')}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
});
