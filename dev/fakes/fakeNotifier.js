// Notification permission.
import { answerPrompt } from './fakeState';

export function createFakeNotifier({ fakeStore }) {
  return {
    permissionState: async () => fakeStore.getState().permissions.notifications,
    requestPermission: async () => answerPrompt(fakeStore, 'notifications'),
  };
}
