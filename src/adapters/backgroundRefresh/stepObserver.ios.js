// HealthKit background delivery. It wakes the app hourly at best, and never while the phone is locked.
import {
  configureBackgroundTypes,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { SAMPLE_TYPES } from '../healthStore/healthKit/types';

export async function observeSteps(listener) {
  // Configuring drops the type's callback, so it precedes the subscription.
  await configureBackgroundTypes([SAMPLE_TYPES.steps], UpdateFrequency.hourly);
  subscribeToChanges(SAMPLE_TYPES.steps, listener);
}
