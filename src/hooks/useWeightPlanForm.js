// The state of the Weight Plan form: its fields, their messages and the live projection.
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { HEIGHT_LIMITS_CM, WEEKLY_PACES_KG } from '../domain/weight/weightLimits';
import { calculatePlanProjection, MIN_AGE, MIN_BMI } from '../domain/weight/weightPlan';
import { parsePlanForm, toHeightFields } from '../domain/weight/weightPlanForm';
import { useAction } from './useAction';
import { useToday } from './useClock';
import { useSettings } from './useSettings';
import { useWeightFormatters } from './useWeight';

const DEFAULT_WEEKLY_KG = 0.5;
const EXAMPLE_BIRTH_YEAR = 1990;
// HEIGHT_LIMITS_CM, rounded inward to whole inches.
const IMPERIAL_HEIGHT_LIMITS = { minFeet: 4, maxFeet: 7, maxInches: 6 };

/** `previousPlan` is the stored plan in any state, or null. It supplies the initial values. */
export function useWeightPlanForm({ currentKg, previousPlan, onStarted }) {
  const { t, formatDigits, formatNumber } = useLocale();
  const { weightUnit, formatWeight, formatWeightValue, formatRangeError } = useWeightFormatters();
  const { heightCm: storedHeightCm, units, sex } = useSettings();
  const storedTargetKg = previousPlan?.state === 'active' ? previousPlan.targetKg : undefined;
  const context = { currentKg, storedHeightCm, storedTargetKg, units, sex, today: useToday() };
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const startPlan = useAction(useServices().health.startWeightPlan, {
    onSuccess: () => setIsSaved(true),
  });

  // DiscardGuard must render with isDirty false before the screen can close.
  useEffect(() => {
    if (isSaved) onStarted?.();
  }, [isSaved, onStarted]);

  const heightFields = storedHeightCm ? toHeightFields(storedHeightCm, units) : {};
  const previousWeeklyKg = previousPlan?.weeklyKg ?? DEFAULT_WEEKLY_KG;
  const formik = useFormik({
    initialValues: {
      height: formatDigits(heightFields.height ?? ''),
      inches: formatDigits(heightFields.inches ?? ''),
      birthYear: formatDigits(previousPlan?.birthYear ?? ''),
      target: storedTargetKg ? formatWeightValue(storedTargetKg) : '',
      weeklyKg: WEEKLY_PACES_KG.find((weeklyKg) => weeklyKg >= previousWeeklyKg),
    },
    validate: (values) => parsePlanForm(values, context).errors,
    onSubmit: async (values) => startPlan.run(parsePlanForm(values, context).input),
  });
  // formik.errors arrives one render late and ignores a change of currentKg.
  const { errors, minTarget, maxHealthyKg, input } = parsePlanForm(formik.values, context);

  function formatError(name) {
    if (name === 'target' && errors.target === 'invalid') return formatRangeError();
    return t(`weight.form.errors.${name}.${name === 'height' ? units : errors[name]}`, {
      ...HEIGHT_LIMITS_CM,
      ...IMPERIAL_HEIGHT_LIMITS,
      minAge: MIN_AGE,
      exampleYear: formatDigits(EXAMPLE_BIRTH_YEAR),
      bmi: formatNumber(MIN_BMI, 1),
      currentWeight: formatWeight(currentKg),
      minTarget: `${formatNumber(minTarget, 1)} ${weightUnit}`,
    });
  }

  /** Returns TextField props. Text that may be incomplete shows its error only once touched. */
  function getTextFieldProps(name) {
    const isErrorVisible = errors[name] && (errors[name] !== 'invalid' || formik.touched[name]);
    return {
      value: formik.values[name],
      error: isErrorVisible ? formatError(name) : undefined,
      onChangeText: formik.handleChange(name),
      onBlur: () => formik.setFieldTouched(name),
    };
  }

  function handleSubmit() {
    // The invalid field can be outside the visible part of the screen.
    if (!input) showToast(t('weight.form.hasErrors'), { isError: true });
    formik.handleSubmit();
  }

  return {
    formik,
    handleSubmit,
    getTextFieldProps,
    targetHint:
      maxHealthyKg &&
      t('weight.form.healthyRange', {
        min: formatNumber(minTarget, 1),
        max: formatWeight(maxHealthyKg),
      }),
    input,
    projection: input && calculatePlanProjection(input),
    isDirty: formik.dirty && !isSaved,
    isSaving: startPlan.isPending,
  };
}
