// The state of each system permission, with the actions that change it.
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useActivityStatus, useMotionPermissionState } from './useActivity';
import { useNotificationPermission } from './useReminders';

function getQueryState({ data, isError }) {
  return isError ? 'error' : (data ?? 'checking');
}

function selectHealthState({ accessState, hasSyncError }) {
  return accessState ?? (hasSyncError ? 'error' : 'checking');
}

/** Returns [{ name, state, requestPermission, openSettings, refreshState }]. */
export function usePermissions() {
  const { adapters, activity, reminders, walk } = useServices();
  const { healthStore, locationTracker } = adapters;
  const { openAppSettings } = adapters.systemSettings;
  const healthState = useActivityStatus(selectHealthState);
  const motionState = useMotionPermissionState();
  const notifications = useNotificationPermission();
  const location = useQuery({
    queryKey: ['locationAccess'],
    queryFn: walk.getLocationAccessState,
    staleTime: 0,
  });

  return [
    {
      name: 'health',
      state: healthState,
      requestPermission: activity.requestHealthAccess,
      openSettings:
        healthState === 'providerMissing'
          ? healthStore.openProviderListing
          : healthStore.openSettings,
      refreshState: activity.refreshActivity,
    },
    {
      name: 'motion',
      // The state is read at launch, so null means that the read failed.
      state: motionState ?? 'error',
      requestPermission: activity.requestMotionAccess,
      openSettings: openAppSettings,
      refreshState: activity.refreshActivity,
    },
    {
      name: 'location',
      state: getQueryState(location),
      requestPermission: () => locationTracker.requestPermission().finally(location.refetch),
      openSettings:
        location.data === 'servicesOff' ? locationTracker.openLocationSettings : openAppSettings,
      refreshState: location.refetch,
    },
    {
      name: 'notifications',
      state: getQueryState(notifications),
      requestPermission: () => reminders.requestPermission().finally(notifications.refetch),
      openSettings: openAppSettings,
      refreshState: notifications.refetch,
    },
  ];
}
