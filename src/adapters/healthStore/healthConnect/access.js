// Health Connect availability and permissions.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import {
  getSdkStatus,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { logger } from '../../logger';
import { trackSystemPrompt } from '../../systemPrompt';
import { hasPermission, initializeClient } from './client';

// Health Connect does not distinguish a refusal from a prompt that was never shown.
const HAS_REQUESTED_KEY = 'healthConnect:hasRequestedAccess';

function createPermissions(accessType, recordTypes) {
  return recordTypes.map((recordType) => ({ accessType, recordType }));
}

const DATA_PERMISSIONS = [
  ...createPermissions('read', [
    'Steps',
    'Distance',
    'ActiveCaloriesBurned',
    'FloorsClimbed',
    'RestingHeartRate',
    'SleepSession',
    'Weight',
    'ExerciseSession',
  ]),
  ...createPermissions('write', ['Weight', 'ExerciseSession', 'ExerciseRoute']),
];
const OPTIONAL_PERMISSIONS = createPermissions('read', [
  'ReadHealthDataHistory',
  'BackgroundAccessPermission',
]);

async function isProviderAvailable() {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

export const accessMethods = {
  async getAccessState() {
    if (!(await isProviderAvailable())) return 'providerMissing';
    if (await hasPermission('read', 'Steps')) return 'granted';
    return (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'notRequested';
  },

  async requestAccess() {
    if (!(await isProviderAvailable())) return;
    await initializeClient();
    await trackSystemPrompt(requestPermission(DATA_PERMISSIONS));
    await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
    if (!(await hasPermission('read', 'Steps'))) return;
    // Older providers lack these two features, and the library has no feature check.
    await trackSystemPrompt(requestPermission(OPTIONAL_PERMISSIONS)).catch((error) =>
      logger.logError('Requesting OPTIONAL_PERMISSIONS failed', error),
    );
  },

  openSettings: async () => trackSystemPrompt(openHealthConnectSettings()),
  openProviderListing: () =>
    trackSystemPrompt(Linking.openURL('market://details?id=com.google.android.apps.healthdata')),
};
