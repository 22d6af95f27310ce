// The form of a new or adjusted plan. The projection is above the fields, clear of the keyboard.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useSettings } from '../../hooks/useSettings';
import { useWeightFormatters } from '../../hooks/useWeight';
import { useWeightPlanForm } from '../../hooks/useWeightPlanForm';
import { Button, DiscardGuard, Notice, Screen, TextField } from '../common';
import PacePicker from './PacePicker';
import PlanNotices from './PlanNotices';
import ProjectionCard from './ProjectionCard';

function BodyFields({ getTextFieldProps }) {
  const { t } = useLocale();
  const isImperial = useSettings().units === 'imperial';

  return (
    <View style={styles.fields}>
      <TextField
        inputMode="numeric"
        label={t('weight.form.height')}
        unit={t(isImperial ? 'weight.form.feetUnit' : 'weight.form.cmUnit')}
        testID="plan-height"
        style={styles.field}
        {...getTextFieldProps('height')}
      />
      {isImperial && (
        <TextField
          inputMode="decimal"
          label={t('weight.form.inches')}
          unit={t('weight.form.inchUnit')}
          testID="plan-inches"
          style={styles.field}
          {...getTextFieldProps('inches')}
        />
      )}
      <TextField
        inputMode="numeric"
        label={t('weight.form.birthYear')}
        testID="plan-birth-year"
        style={styles.field}
        {...getTextFieldProps('birthYear')}
      />
    </View>
  );
}

export default function PlanForm({ header, latestDay, previousPlan, onAddWeight, onStarted }) {
  const { t } = useLocale();
  const { formatRelativeDate } = useDateLabels();
  const { weightUnit, formatWeight } = useWeightFormatters();
  const {
    formik,
    handleSubmit,
    getTextFieldProps,
    targetHint,
    input,
    projection,
    isDirty,
    isSaving,
  } = useWeightPlanForm({ currentKg: latestDay.kg, previousPlan, onStarted });

  const footer = (
    <Button
      label={t(previousPlan?.state === 'active' ? 'weight.form.restart' : 'weight.form.start')}
      isLoading={isSaving}
      onPress={handleSubmit}
      testID="weight-plan-start"
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ProjectionCard projection={projection} currentKg={latestDay.kg} targetKg={input?.targetKg} />
      <BodyFields getTextFieldProps={getTextFieldProps} />
      <TextField
        inputMode="decimal"
        label={t('weight.form.target')}
        unit={weightUnit}
        hint={targetHint}
        testID="plan-target"
        {...getTextFieldProps('target')}
      />
      <Notice
        icon="scale-outline"
        message={t('weight.form.currentWeight', {
          weight: formatWeight(latestDay.kg),
          date: formatRelativeDate(latestDay.date),
        })}
        actionLabel={t('weight.form.updateWeight')}
        onAction={onAddWeight}
      />
      <PacePicker
        weeklyKg={formik.values.weeklyKg}
        onChange={(weeklyKg) => formik.setFieldValue('weeklyKg', weeklyKg)}
      />
      <PlanNotices projection={projection} />
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
});
