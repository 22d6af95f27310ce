// The builder's name field and the heading of its list. `nameError` is a joi error type.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { hasStepError, parseBuilderValues } from '../../domain/workouts/builderForm';
import { MAX_NAME_LENGTH } from '../../domain/workouts/workoutName';
import { SectionHeader, TextField } from '../common';
import { formatWorkoutDuration } from '../workouts/workoutText';

export default function BuilderHeader({ form, nameError }) {
  const locale = useLocale();
  const { t } = locale;
  const { steps } = parseBuilderValues(form.values);
  const hasInvalidStep = form.values.steps.some(({ id }) => hasStepError(form.errors, id));
  const errorName = nameError === 'string.max' ? 'nameTooLong' : 'nameRequired';

  return (
    <View style={styles.header}>
      <TextField
        label={t('workouts.builder.name')}
        placeholder={t('workouts.builder.namePlaceholder')}
        value={form.values.name}
        error={nameError && t(`workouts.builder.${errorName}`, { max: MAX_NAME_LENGTH })}
        onChangeText={form.handleChange('name')}
        onBlur={() => form.setFieldTouched('name')}
        testID="builder-name"
      />
      {steps.length > 0 && (
        <SectionHeader
          title={t('workouts.exerciseCount', { count: steps.length })}
          detail={!hasInvalidStep && formatWorkoutDuration(steps, locale)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: spacing.md },
});
