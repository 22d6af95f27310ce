// The smart notes that apply now, each with the user's figures and one suggestion.
import { StyleSheet, View } from 'react-native';
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useSmartNotes } from '../../hooks/useHealth';
import { AppText, Card, IconTile, LoadingState, SkeletonBlock } from '../common';

function NoteCard({ icon, color, title, message, footnote, testID }) {
  return (
    <Card accessible testID={testID} style={styles.card}>
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
        {footnote && (
          <AppText
            variant="label"
            weight="regular"
            color="onSurfaceVariant"
            style={styles.footnote}
          >
            {footnote}
          </AppText>
        )}
      </View>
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
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} radius="tile" />
          <View style={styles.skeletonLines}>
            <SkeletonBlock width="60%" height={20} />
            <SkeletonBlock height={14} />
            <SkeletonBlock width="80%" height={14} />
          </View>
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
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonLines: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
  footnote: { marginTop: spacing.xs },
});
