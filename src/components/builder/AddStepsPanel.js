// What follows the builder's steps: the way to the picker, and the limits on the step count.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { MAX_STEP_COUNT } from '../../domain/workouts/steps';
import { AppText, Button, Card, EmptyState, Notice } from '../common';

export default function AddStepsPanel({ stepCount, hasError, onAdd }) {
  const { t } = useLocale();
  const addButton = (
    <Button
      variant="secondary"
      icon="add"
      label={t('workouts.builder.add')}
      onPress={onAdd}
      testID="builder-add"
    />
  );

  if (stepCount === 0) {
    return (
      <Card>
        <EmptyState
          icon="barbell"
          title={t('workouts.builder.emptyTitle')}
          message={t('workouts.builder.emptyMessage')}
        />
        {addButton}
        {hasError && (
          <AppText variant="caption" role="alert" color="red" align="center">
            {t('workouts.builder.stepsRequired')}
          </AppText>
        )}
      </Card>
    );
  }
  return (
    <View style={styles.panel}>
      {stepCount < MAX_STEP_COUNT ? (
        addButton
      ) : (
        <Notice message={t('workouts.builder.stepLimit', { max: MAX_STEP_COUNT })} />
      )}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('workouts.builder.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
