// A user-initiated asynchronous action: it ignores a second tap and never fails silently.
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useLocale } from '../context/LocaleContext';
import { useToast } from '../context/ToastContext';

/**
 * Returns { run(input), isPending, data, error }. `options` are those of useMutation. Without `onError`,
 * a failure shows a toast. `isRepeatable` keeps every tap, for steppers and toggles.
 */
export function useAction(performAction, { isRepeatable = false, ...options } = {}) {
  const { t } = useLocale();
  const showToast = useToast();
  const isRunningRef = useRef(false);

  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (input) => performAction(input),
    onError: () => showToast(t('common.actionFailed'), { isError: true }),
    ...options,
    onSettled(...args) {
      isRunningRef.current = false;
      return options.onSettled?.(...args);
    },
  });

  function runAction(input) {
    if (isRunningRef.current && !isRepeatable) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { run: runAction, isPending, data, error };
}
