// The Ramadan mode form: unsaved edits laid over the stored period.
import { useState } from 'react';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { parseStepGoal } from '../domain/goals';
import { DEFAULT_RAMADAN_OPTIONS, hasSameOptions } from '../domain/ramadan/ramadanPeriods';
import { useAction } from './useAction';
import { useSettings } from './useSettings';

const SUGGESTED_STEP_GOAL = 6000;

/** `openPeriod` is undefined while the mode is off. */
export function useRamadanForm(openPeriod) {
  const { t, formatNumber } = useLocale();
  const { ramadan } = useServices();
  const showToast = useToast();
  const suggestedGoal = Math.min(SUGGESTED_STEP_GOAL, useSettings().stepGoal);
  const [edits, setEdits] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const storedOptions = openPeriod ?? DEFAULT_RAMADAN_OPTIONS;
  const values = {
    hasGoal: storedOptions.stepGoal !== null,
    goalText: formatNumber(storedOptions.stepGoal ?? suggestedGoal),
    startHour: storedOptions.startHour,
    endHour: storedOptions.endHour,
    ...edits,
  };
  const options = {
    stepGoal: values.hasGoal ? parseStepGoal(values.goalText) : null,
    startHour: values.startHour,
    endHour: values.endHour,
  };
  const isValid = !values.hasGoal || options.stepGoal !== null;

  function finishEditing(messageKey) {
    setEdits({});
    setHasSubmitted(false);
    showToast(t(messageKey));
  }
  const enabling = useAction(ramadan.enableMode, {
    onSuccess: () => finishEditing('ramadan.saved'),
  });
  const disabling = useAction(ramadan.disableMode, {
    onSuccess: () => finishEditing('ramadan.turnedOff'),
  });

  return {
    values,
    hasSubmitted,
    isDirty: !isValid || !hasSameOptions(options, storedOptions),
    isSaving: enabling.isPending || disabling.isPending,
    changeValues: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    disableMode: disabling.run,

    submitForm() {
      setHasSubmitted(true);
      if (isValid) enabling.run(options);
    },
  };
}
