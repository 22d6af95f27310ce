// Reminders to move: keeps the notifier's pending notifications equal to the upcoming slots.
import { createStore } from 'zustand/vanilla';
import { getSkipInterval, listUpcomingSlots } from '../../domain/reminders/slots';
import { createCoalescedTask } from '../createCoalescedTask';
import { subscribeToValue } from '../subscribeToValue';
import { createSkipCounter } from './skipCounter';

const MESSAGE_NAMES = ['shortWalk', 'stretch', 'goal', 'breath', 'clearMind'];
const MINUTE_MS = 60000;

export function createReminderService(services) {
  const { adapters, runLogged, lifecycle, settings, activity } = services;
  const { notifier, clock } = adapters;
  // nextSlotMs is null when nothing is scheduled.
  const store = createStore(() => ({ nextSlotMs: null }));
  const skipCounter = createSkipCounter(services);
  const requestSlotUpdate = createCoalescedTask(applySlots);

  const getChannelName = () => settings.getLocale().t('reminders.title');
  const requestPermission = () => notifier.requestPermission({ channelName: getChannelName() });

  /** Returns the slots to schedule, and makes skipCounter count toward the next one. */
  function refreshSlots() {
    const { settings: currentSettings, isOnboardingComplete } = settings.store.getState();
    const slots = isOnboardingComplete
      ? listUpcomingSlots(currentSettings, clock.getTime(), notifier.maxDelayMin)
      : [];
    const { intervalMin } = currentSettings.reminder;
    skipCounter.selectInterval(slots.length > 0 ? getSkipInterval(slots[0], intervalMin) : null);
    return slots.filter((slotMs) => !skipCounter.isSlotSkipped(slotMs));
  }

  // The id contains what the wording depends on, so a change of language replaces the notification.
  function buildReminder(slotMs) {
    const { t } = settings.getLocale();
    const { language, sex, reminder } = settings.getSettings();
    const slotIndex = Math.floor(slotMs / (reminder.intervalMin * MINUTE_MS));
    const messageName = MESSAGE_NAMES[slotIndex % MESSAGE_NAMES.length];
    return {
      id: `reminder-${slotMs}-${language}-${sex}`,
      time: new Date(slotMs),
      title: t(`reminders.messages.${messageName}.title`),
      body: t(`reminders.messages.${messageName}.body`),
      channelName: getChannelName(),
    };
  }

  /** A slot that is due stays pending until the system delivers it, within maxDelayMin. */
  function isAwaitingDelivery(id) {
    const [, slotMs] = id.split('-');
    const delayMin = Math.floor((clock.getTime().getTime() - Number(slotMs)) / MINUTE_MS);
    return delayMin >= 0 && delayMin <= notifier.maxDelayMin;
  }

  async function replacePendingReminders(reminders) {
    if (reminders.length === 0) return notifier.cancelAll();
    const pendingIds = await notifier.listPendingIds();
    for (const id of pendingIds) {
      const isUpcoming = reminders.some((reminder) => reminder.id === id);
      if (!isUpcoming && !isAwaitingDelivery(id)) await notifier.cancel(id);
    }
    for (const reminder of reminders) {
      if (!pendingIds.includes(reminder.id)) await notifier.schedule(reminder);
    }
  }

  async function applySlots() {
    const slots = refreshSlots();
    const canSchedule = slots.length > 0 && (await notifier.permissionState()) === 'granted';
    await replacePendingReminders(canSchedule ? slots.map(buildReminder) : []);
    store.setState({ nextSlotMs: canSchedule ? slots[0] : null });
  }

  function syncSchedule() {
    // Steps that arrive while the task is queued must already count toward the right interval.
    refreshSlots();
    skipCounter.saveCounter();
    return requestSlotUpdate();
  }

  /** Never rejects. A failed health store read keeps the next slot. */
  function reconcileReminders() {
    return runLogged('Reconciling reminders', async () => {
      await syncSchedule();
      const hasNextSlot = store.getState().nextSlotMs !== null;
      if (hasNextSlot && (await skipCounter.readStoredSteps())) await syncSchedule();
    });
  }

  function storeReminder(getChanges) {
    return settings.updateSettings(({ reminder }) => ({
      reminder: { ...reminder, ...getChanges(reminder) },
    }));
  }

  /** Applies `getChanges(reminder)`. A scheduling error turns reminders off and rejects. */
  async function updateReminder(getChanges) {
    await storeReminder(getChanges);
    try {
      await syncSchedule();
    } catch (error) {
      await storeReminder(() => ({ enabled: false }));
      throw error;
    }
  }

  return {
    store,
    requestPermission,
    updateReminder,
    readPermissionState: notifier.permissionState,

    /** Resolves with false, and changes nothing, when the permission is refused. */
    async enableReminders() {
      if ((await requestPermission()) !== 'granted') return false;
      await updateReminder(() => ({ enabled: true }));
      return true;
    },

    async load() {
      skipCounter.selectInterval(null);
      if (settings.getSettings().reminder.enabled) await skipCounter.loadCounter();
    },

    start() {
      reconcileReminders();
      return [
        settings.store.subscribe(reconcileReminders),
        lifecycle.subscribeToForeground(reconcileReminders),
        lifecycle.subscribeToBackground(reconcileReminders),
        lifecycle.subscribeToDate(reconcileReminders),
        lifecycle.subscribeToMinute(() => {
          if (skipCounter.hasIntervalEnded()) reconcileReminders();
        }),
        subscribeToValue(
          activity.historyStore,
          ({ storedDays, today }) => storedDays[today]?.steps,
          reconcileReminders,
        ),
        activity.sensorStore.subscribe(({ totalSteps }, previousState) => {
          if (skipCounter.addLiveSteps(totalSteps - previousState.totalSteps)) reconcileReminders();
        }),
      ];
    },

    refreshInBackground: reconcileReminders,
  };
}
