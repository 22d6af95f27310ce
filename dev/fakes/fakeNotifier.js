// Records scheduled notifications, and moves each to deliveredReminders when the clock reaches it.
import { createEmitter } from './createEmitter';
import { answerPrompt } from './fakeState';

const MAX_DELIVERED_COUNT = 60;

export function createFakeNotifier({ scenario, fakeStore, clock }) {
  const tapEmitter = createEmitter();
  let unsubscribeFromClock = null;

  const getPending = () => fakeStore.getState().pendingNotifications;

  function setPending(notifications) {
    const pendingNotifications = [...notifications].sort(
      (first, second) => Date.parse(first.time) - Date.parse(second.time),
    );
    fakeStore.setState({
      pendingNotifications,
      scheduledReminders: pendingNotifications.map(({ time }) => ({ time })),
    });
    if (notifications.length > 0) {
      unsubscribeFromClock ??= clock.subscribe(deliverDueNotifications);
    } else {
      unsubscribeFromClock?.();
      unsubscribeFromClock = null;
    }
  }

  function deliverDueNotifications() {
    const dueNotifications = getPending().filter(({ time }) => new Date(time) <= clock.getTime());
    if (dueNotifications.length === 0 || fakeStore.getState().notifierMode === 'delayed') return;
    fakeStore.setState(({ deliveredReminders }) => ({
      deliveredReminders: [...deliveredReminders, ...dueNotifications].slice(-MAX_DELIVERED_COUNT),
    }));
    setPending(getPending().slice(dueNotifications.length));
  }

  fakeStore.setState((state) => ({
    // 'normal', 'failing' (schedule rejects) or 'delayed' (due notifications stay pending).
    notifierMode: scenario.notifierMode ?? 'normal',
    pendingNotifications: [],
    deliveredReminders: [],
    ...state,
  }));
  setPending(getPending());

  return {
    maxDelayMin: scenario.provider === 'healthConnect' ? 60 : 0,
    permissionState: async () => fakeStore.getState().permissions.notifications,
    requestPermission: async () => answerPrompt(fakeStore, 'notifications'),

    async schedule({ id, time, title, body }) {
      if (fakeStore.getState().notifierMode === 'failing') {
        throw new Error('notifierMode is failing');
      }
      const otherNotifications = getPending().filter((notification) => notification.id !== id);
      setPending([...otherNotifications, { id, time: time.toISOString(), title, body }]);
    },

    listPendingIds: async () => getPending().map(({ id }) => id),
    cancel: async (id) => setPending(getPending().filter((notification) => notification.id !== id)),
    cancelAll: async () => setPending([]),
    subscribeToTaps: tapEmitter.subscribe,

    emitTap: () => tapEmitter.emitEvent(),
  };
}
