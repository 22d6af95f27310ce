// The builder's formik state and its operations on the list of steps.
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import uuid from 'react-native-uuid';
import { useLocale } from '../context/LocaleContext';
import {
  getStepFieldKey,
  parseBuilderValues,
  validateBuilderValues,
} from '../domain/workouts/builderForm';
import { createStep } from '../domain/workouts/steps';

const DEFAULT_REST_SEC = 15;

function createStepValues(step, formatDigits) {
  const { amount, restSec } = step;
  return { ...step, id: uuid.v4(), amount: formatDigits(amount), restSec: formatDigits(restSec) };
}

/**
 * `workout` is undefined for a new one. `onSubmit` receives a valid { name, steps }. The returned
 * stepActions keep their identity, so a keystroke renders one row.
 */
export function useBuilderForm(workout, onSubmit) {
  const { formatDigits } = useLocale();
  const [initialValues] = useState(() => ({
    name: workout?.name ?? '',
    steps: workout?.steps.map((step) => createStepValues(step, formatDigits)) ?? [],
  }));
  const form = useFormik({
    initialValues,
    validate: validateBuilderValues,
    onSubmit: async (values) => onSubmit(parseBuilderValues(values)),
  });
  const { setValues, setFieldTouched } = form;

  const stepActions = useMemo(() => {
    const updateSteps = (getSteps) =>
      setValues((values) => ({ ...values, steps: getSteps(values.steps) }));
    const createDefaultValues = (exerciseKey) =>
      createStepValues(createStep(exerciseKey, { restSec: DEFAULT_REST_SEC }), formatDigits);

    return {
      appendSteps: (exerciseKeys) =>
        updateSteps((steps) => [...steps, ...exerciseKeys.map(createDefaultValues)]),
      changeStep: (id, changes) =>
        updateSteps((steps) =>
          steps.map((step) => (step.id === id ? { ...step, ...changes } : step)),
        ),
      duplicateStep(id) {
        const copyId = uuid.v4();
        updateSteps((steps) =>
          steps.flatMap((step) => (step.id === id ? [step, { ...step, id: copyId }] : step)),
        );
      },
      moveStep: (fromIndex, toIndex) =>
        updateSteps((steps) => reorderItems(steps, fromIndex, toIndex)),
      removeStep: (id) => updateSteps((steps) => steps.filter((step) => step.id !== id)),
      touchStepField: (id, fieldName) => setFieldTouched(getStepFieldKey(id, fieldName)),
    };
  }, [setValues, setFieldTouched, formatDigits]);

  /** Returns the error type of a field once the user has left it or has tried to save. */
  function getVisibleError(fieldKey) {
    return form.touched[fieldKey] || form.submitCount > 0 ? form.errors[fieldKey] : undefined;
  }

  return { form, stepActions, getVisibleError };
}
