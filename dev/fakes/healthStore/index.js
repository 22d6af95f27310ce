// A health store over seeded sample arrays. It can deny access, lag, hang and fail.
import { answerPrompt, appendRecord } from '../fakeState';
import { createActivityMethods } from './activity';
import { createBodyMethods } from './body';
import { createWorkoutMethods } from './workouts';

const SLOW_DELAY_MS = 6000;

export function createFakeHealthStore(context) {
  const { scenario, fakeStore } = context;
  const provider = scenario.provider ?? 'healthKit';

  /** Counts one native call and applies healthStoreMode. Resolves with whether access is granted. */
  async function simulateCall() {
    const { healthStoreMode, healthCallCount } = fakeStore.getState();
    fakeStore.setState({ healthCallCount: healthCallCount + 1 });
    if (healthStoreMode === 'failing') throw new Error('healthStoreMode is failing');
    if (healthStoreMode === 'hanging') await new Promise(() => {});
    if (healthStoreMode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return fakeStore.getState().permissions.health === 'granted';
  }

  const methodContext = { ...context, simulateCall };
  const { hasStepSamples, ...activityMethods } = createActivityMethods(methodContext);

  return {
    provider,
    ...activityMethods,
    ...createBodyMethods(methodContext),
    ...createWorkoutMethods(methodContext),

    async getAccessState() {
      const isGranted = await simulateCall();
      if (isGranted && provider === 'healthKit' && !hasStepSamples()) return 'unverified';
      return fakeStore.getState().permissions.health;
    },

    requestAccess: async () => answerPrompt(fakeStore, 'health'),
    openSettings: async () => appendRecord(fakeStore, 'openedPages', 'healthSettings'),
    openProviderListing: async () => appendRecord(fakeStore, 'openedPages', 'providerListing'),
  };
}
