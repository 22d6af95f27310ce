// The JSON state that all fakes share. The preview displays it and keeps it across reloads.

export function createInitialFakeState(scenario) {
  return {
    clockOffsetMs: new Date(scenario.startTime).getTime() - Date.now(),
    timeZone: 'Asia/Riyadh',
    // 'granted', 'denied' or 'notRequested'. health can also be 'providerMissing'.
    permissions: {
      health: 'granted',
      motion: 'granted',
      location: 'granted',
      notifications: 'granted',
      ...scenario.permissions,
    },
    // The user's answer to a system prompt.
    promptAnswer: scenario.promptAnswer ?? 'granted',
    // 'normal', 'slow', 'hanging' or 'failing'.
    healthStoreMode: scenario.healthStoreMode ?? 'normal',
    healthCallCount: 0,
    isWalking: scenario.isWalking ?? false,
    addedStepSamples: [],
    workoutSamples: scenario.workoutSamples ?? [],
    weightSamples: scenario.weightSamples ?? [],
    scheduledReminders: [],
    sharedFiles: [],
    iconColor: 'green',
    cues: [],
    openedPages: [],
    reloadReasons: [],
    loggedErrors: [],
  };
}

export function appendRecord(fakeStore, listName, record) {
  fakeStore.setState((state) => ({ [listName]: [...state[listName], record] }));
}

export function setPermission(fakeStore, name, permissionState) {
  fakeStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: permissionState },
  }));
}

/** Simulates the system prompt, which appears only once, and returns the resulting state. */
export function answerPrompt(fakeStore, name) {
  const { permissions, promptAnswer } = fakeStore.getState();
  if (permissions[name] === 'notRequested') setPermission(fakeStore, name, promptAnswer);
  return fakeStore.getState().permissions[name];
}
