// Changes to the rest days.
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { addRestDates, MAX_REST_DAY_COUNT, removeRestDates } from '../domain/history/restDays';
import { useAction } from './useAction';

/** Returns { addDates(dates), removeDates(dates) }. */
export function useRestDays() {
  const { t } = useLocale();
  const { lifecycle, settings } = useServices();
  const showToast = useToast();

  async function updateRestDates({ applyChange, dates }) {
    let nextDates;
    await settings.updateSettings(({ restDates }) => {
      nextDates = applyChange(restDates, dates, lifecycle.getToday());
      return { restDates: nextDates ?? restDates };
    });
    if (nextDates === null) {
      showToast(t('history.restDays.limit', { max: MAX_REST_DAY_COUNT }), { isError: true });
    }
  }

  const update = useAction(updateRestDates, { isRepeatable: true });
  return {
    addDates: (dates) => update.run({ applyChange: addRestDates, dates }),
    removeDates: (dates) => update.run({ applyChange: removeRestDates, dates }),
  };
}
