// Health Connect client initialization, permission look-up and the time range filter.
import { getGrantedPermissions, initialize } from 'react-native-health-connect';
import { toTimeRange } from '../../../domain/dates';
import { HealthPermissionError } from '../../../domain/health/HealthPermissionError';

let isInitialized = false;

/** Every other call rejects with CLIENT_NOT_INITIALIZED until this has resolved once. */
export async function initializeClient() {
  isInitialized ||= await initialize();
}

/** `accessType` is 'read' or 'write'. */
export async function hasPermission(accessType, recordType) {
  await initializeClient();
  const permissions = await getGrantedPermissions();
  return permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
}

export async function assertPermission(accessType, recordType) {
  if (!(await hasPermission(accessType, recordType))) {
    throw new HealthPermissionError(accessType, recordType);
  }
}

export function createTimeRangeFilter(range) {
  const { startTime, endTime } = toTimeRange(range);
  return {
    operator: 'between',
    startTime: startTime.toISOString(),
    endTime: endTime.toISOString(),
  };
}
