// The weight plan query, the weight writes and the formatting of weights in the user's units.
import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { HealthPermissionError } from '../domain/health/HealthPermissionError';
import { toDisplayWeight } from '../domain/units';
import { getDisplayWeightLimits } from '../domain/weight/weightLimits';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSampleRefresh } from './useHealth';
import { useSettings } from './useSettings';

export function useWeightPlan() {
  const { health } = useServices();
  return useDatabaseQuery({
    tableNames: ['documents'],
    queryKey: ['weightPlan'],
    queryFn: health.readWeightPlan,
  });
}

/**
 * The actions of one entry sheet. `storedEntry` is undefined for a new weight. `failure` is null,
 * 'refused', 'saveFailed' or 'deleteFailed'.
 */
export function useWeightWrites(storedEntry, onWritten) {
  const { t } = useLocale();
  const { cues, health } = useServices();
  const showToast = useToast();
  const { refreshSamples } = useSampleRefresh('weight');
  const [clientId] = useState(() => storedEntry?.clientId ?? uuid.v4());
  const [failure, setFailure] = useState(null);
  const [isWritten, setIsWritten] = useState(false);

  // An effect does not run after unmounting, so a slow write cannot close a later sheet.
  useEffect(() => {
    if (isWritten) onWritten();
  }, [isWritten, onWritten]);

  function createActionOptions(successMessage, failureName) {
    return {
      onMutate: () => setFailure(null),
      onError: (error) =>
        setFailure(error instanceof HealthPermissionError ? 'refused' : failureName),
      onSuccess() {
        refreshSamples();
        cues.playHaptic('success');
        showToast(successMessage);
        setIsWritten(true);
      },
    };
  }

  const saveEntry = useAction(
    ({ kg, date }) => health.saveWeight({ clientId, kg, date, storedEntry }),
    createActionOptions(t('weight.entry.saved'), 'saveFailed'),
  );
  const deleteEntry = useAction(
    () => health.deleteWeight(storedEntry),
    createActionOptions(t('weight.entry.deleted'), 'deleteFailed'),
  );
  return { saveEntry, deleteEntry, failure };
}

export function useWeightFormatters() {
  const { t, formatNumber } = useLocale();
  const { units } = useSettings();
  const weightUnit = t(`weight.unit.${units}`);
  const formatWeightValue = (kg) => formatNumber(toDisplayWeight(kg, units), 1);

  /** Subtracts the displayed values, so that the result agrees with the figures on screen. */
  function formatWeightGap(kg, lowerKg) {
    const gap = toDisplayWeight(kg, units) - toDisplayWeight(lowerKg, units);
    return formatNumber(Math.max(0, gap), 1);
  }

  /** Formats `value` with up to two decimals and no trailing zero. */
  function formatShortDecimal(value) {
    const hundredths = Math.round(value * 100);
    if (hundredths % 100 === 0) return formatNumber(value);
    return formatNumber(value, hundredths % 10 === 0 ? 1 : 2);
  }

  return {
    weightUnit,
    formatWeightValue,
    formatWeight: (kg) => `${formatWeightValue(kg)} ${weightUnit}`,
    formatWeightGap,
    formatPaceValue: (weeklyKg) =>
      formatShortDecimal(units === 'metric' ? weeklyKg : toDisplayWeight(weeklyKg, units)),

    formatRangeError() {
      const { min, max } = getDisplayWeightLimits(units);
      return t('weight.entry.rangeError', {
        min: formatShortDecimal(min),
        max: formatShortDecimal(max),
        unit: weightUnit,
      });
    },
  };
}
