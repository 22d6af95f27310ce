// HealthKit reports the authorization of writes only.
import { AuthorizationStatus, authorizationStatusFor } from '@kingstinct/react-native-healthkit';
import { HealthPermissionError } from '../../../domain/health/HealthPermissionError';

export function assertWritePermission(sampleType) {
  if (authorizationStatusFor(sampleType) !== AuthorizationStatus.sharingAuthorized) {
    throw new HealthPermissionError('write', sampleType);
  }
}
