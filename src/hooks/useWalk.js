// Subscriptions to the walk service, and its queries.
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { getActiveSec, getWalkStatus } from '../domain/walk/activeWalk';
import { getSignalQuality } from '../domain/walk/fixes';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

const CLOCK_POLL_INTERVAL_MS = 250;
const ACCESS_POLL_INTERVAL_MS = 2000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the primitive `selectValue(nowMs)`, and renders again when it changes. */
function useClockValue(selectValue) {
  const { clock } = useServices().adapters;
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getTime().getTime()));
}

export function useWalkState(selectValue) {
  return useStore(useServices().walk.store, selectValue);
}

/** Returns 'idle', 'recording' or 'paused'. */
export function useWalkStatus() {
  return useWalkState((state) => getWalkStatus(state.walk));
}

/** Returns { walk, activeSec } during a walk. It renders on each fix, step and second. */
export function useActiveWalk() {
  const walk = useWalkState((state) => state.walk);
  return { walk, activeSec: useClockValue((nowMs) => getActiveSec(walk, nowMs)) };
}

export function useSignalQuality() {
  const latestFix = useWalkState((state) => state.latestFix);
  return useClockValue((nowMs) => getSignalQuality(latestFix, nowMs));
}

/** A query for the location access state, which runs again on each return to the app. */
export function useLocationAccess() {
  const { lifecycle, walk } = useServices();
  const foregroundCount = useStore(lifecycle.store, (state) => state.foregroundCount);
  return useQuery({
    queryKey: ['locationAccess', foregroundCount],
    queryFn: walk.getLocationAccessState,
    placeholderData: keepPreviousData,
    // Android's quick settings change location access without a change of the app state.
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data !== 'granted' && ACCESS_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** An action after which the location access state is read again. */
function useLocationAction(performAction) {
  const queryClient = useQueryClient();
  return useAction(performAction, {
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['locationAccess'] });
    },
  });
}

/** Returns { label, run } of the action that shows the prompt or the settings for `accessState`. */
export function useLocationRequest(accessState) {
  const { t } = useLocale();
  const { locationTracker, systemSettings } = useServices().adapters;
  const requestByState = {
    notRequested: locationTracker.requestPermission,
    servicesOff: locationTracker.openLocationSettings,
  };
  const { run } = useLocationAction(requestByState[accessState] ?? systemSettings.openAppSettings);
  // Apple's guidelines reserve "Allow" for the system prompt.
  const labelKey = accessState === 'notRequested' ? 'common.continue' : 'common.openSettings';
  return { label: t(labelKey), run };
}

/** Returns the action that starts or resumes a walk. */
export function useRecordingStart() {
  return useLocationAction(useServices().walk.startRecording);
}

export function useWalkLogs() {
  const { walk } = useServices();
  return useDatabaseQuery({
    tableNames: ['walk_logs'],
    queryKey: ['walkLogs'],
    queryFn: walk.listWalkLogs,
  });
}

/** A WalkLog never changes, so it is read once. */
export function useWalkLog(id) {
  const { walk } = useServices();
  return useQuery({ queryKey: ['walkLog', id], queryFn: () => walk.readWalkLog(id), gcTime: 0 });
}

export function useWalkPolyline(walkLog) {
  const { walk } = useServices();
  return useQuery({
    queryKey: ['walkPolyline', walkLog.id],
    queryFn: () => walk.readPolyline(walkLog),
    gcTime: 0,
  });
}
