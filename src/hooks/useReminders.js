// The notification permission, the reminder state and the actions that change them.
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useAction } from './useAction';
import { useSettings } from './useSettings';

export function useNotificationPermission() {
  const { reminders } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: reminders.readPermissionState,
    staleTime: 0,
  });
}

/** A revoked permission shows reminders as off but keeps the setting, so granting it resumes them. */
export function useAreRemindersOn() {
  const { data: permissionState = 'granted' } = useNotificationPermission();
  return useSettings().reminder.enabled && permissionState === 'granted';
}

/** Returns the time of the next scheduled reminder in epoch milliseconds, or null. */
export function useNextSlotMs() {
  return useStore(useServices().reminders.store, (state) => state.nextSlotMs);
}

/** Returns { updateReminder(getChanges), toggleReminders(isOn), isPermissionDenied }. */
export function useReminderActions() {
  const { t } = useLocale();
  const { reminders } = useServices();
  const showToast = useToast();
  const permission = useNotificationPermission();
  const onError = () => showToast(t('reminders.updateError'), { isError: true });

  const { run: updateReminder } = useAction(reminders.updateReminder, {
    isRepeatable: true,
    onError,
  });
  const enableReminders = useAction(reminders.enableReminders, {
    onError,
    onSuccess(isEnabled) {
      if (!isEnabled) showToast(t('reminders.denied.toast'), { isError: true });
    },
    onSettled: () => permission.refetch(),
  });
  // After a first refusal Android can prompt again, so the permission state is not yet 'denied'.
  const wasRefused = enableReminders.data === false && permission.data !== 'granted';

  return {
    updateReminder,
    toggleReminders: (isOn) =>
      isOn ? enableReminders.run() : updateReminder(() => ({ enabled: false })),
    isPermissionDenied: permission.data === 'denied' || wasRefused,
  };
}
