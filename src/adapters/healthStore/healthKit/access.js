// HealthKit authorization. HealthKit never reports a read denial; denied reads are empty.
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { activityMethods } from './activity';
import { SAMPLE_TYPES } from './types';

const AUTHORIZATION_REQUEST = {
  toRead: Object.values(SAMPLE_TYPES),
  toShare: [SAMPLE_TYPES.weight, SAMPLE_TYPES.workout, SAMPLE_TYPES.workoutRoute],
};

export const accessMethods = {
  async getAccessState() {
    if (!isHealthDataAvailable()) return 'providerMissing';
    const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
    if (requestStatus === AuthorizationRequestStatus.shouldRequest) return 'notRequested';
    if ((await activityMethods.readEarliestStepDate()) !== null) return 'granted';
    const isEveryWriteDenied = AUTHORIZATION_REQUEST.toShare.every(
      (type) => authorizationStatusFor(type) === AuthorizationStatus.sharingDenied,
    );
    return isEveryWriteDenied ? 'denied' : 'unverified';
  },

  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(AUTHORIZATION_REQUEST);
  },

  // The app's own page in Settings lacks the health toggles, so this opens the Health app.
  openSettings: () => Linking.openURL('x-apple-health://'),
  openProviderListing: () => Linking.openURL('itms-apps://apps.apple.com/app/id1242545199'),
};
