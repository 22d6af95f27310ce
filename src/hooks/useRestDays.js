// Changes to the rest days. They are queued, where useAction would drop a quick second tap.
import { useMutation } from '@tanstack/react-query';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { addRestDates, MAX_REST_DAY_COUNT, removeRestDates } from '../domain/history/restDays';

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

  const { mutate } = useMutation({
    mutationFn: updateRestDates,
    onError: () => showToast(t('common.actionFailed'), { isError: true }),
  });
  return {
    addDates: (dates) => mutate({ applyChange: addRestDates, dates }),
    removeDates: (dates) => mutate({ applyChange: removeRestDates, dates }),
  };
}
