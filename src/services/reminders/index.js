// Reminders to move.

export function createReminderService({ adapters, settings }) {
  return {
    requestPermission: () =>
      adapters.notifier.requestPermission({
        channelName: settings.getLocale().t('onboarding.notifications.title'),
      }),
  };
}
