// A location tracker that replays given points. In an interactive scenario it walks by itself.
// permissions.location can also be 'approximate' or 'servicesOff'.
import { createEmitter } from './createEmitter';
import { answerPrompt, appendRecord } from './fakeState';
import { getRouteCoordinate } from './simulatedRoute';

export const DEFAULT_ACCURACY_M = 5;
const WALKING_SPEED_MPS = 1.45;
const LIVE_FIX_INTERVAL_MS = 1000;
const SKIPPED_FIX_INTERVAL_MS = 5000;

export function createFakeLocationTracker({ scenario, fakeStore, clock }) {
  const positionEmitter = createEmitter();
  let fixListener;
  let simulationTimer;

  function deliverFix({ latitude, longitude, accuracyM = DEFAULT_ACCURACY_M }, timeMs) {
    const fix = {
      timeMs,
      latitude,
      longitude,
      accuracyM,
      altitudeM: null,
      altitudeAccuracyM: null,
    };
    const { permissions, isTrackingLocation } = fakeStore.getState();
    if (permissions.location !== 'granted') return;
    positionEmitter.emitEvent(fix);
    if (isTrackingLocation) fixListener([fix]);
  }

  function emitLocations(points) {
    for (const point of points) {
      clock.setTime(point.time);
      deliverFix(point, new Date(point.time).getTime());
    }
  }

  /** Returns the simulated position after `durationMs`. It moves only during a recording. */
  function advanceSimulation(durationMs) {
    const { isTrackingLocation, simulatedAccuracyM, simulatedDistanceM = 0 } = fakeStore.getState();
    const distanceM =
      simulatedDistanceM + (isTrackingLocation ? (WALKING_SPEED_MPS * durationMs) / 1000 : 0);
    if (isTrackingLocation) fakeStore.setState({ simulatedDistanceM: distanceM });
    return { ...getRouteCoordinate(distanceM), accuracyM: simulatedAccuracyM };
  }

  function startSimulation() {
    if (!scenario.isInteractive) return;
    simulationTimer ??= setInterval(
      () => deliverFix(advanceSimulation(LIVE_FIX_INTERVAL_MS), clock.getTime().getTime()),
      LIVE_FIX_INTERVAL_MS,
    );
  }

  function setTracking(isTrackingLocation) {
    if (isTrackingLocation === Boolean(fakeStore.getState().isTrackingLocation)) return;
    fakeStore.setState({ isTrackingLocation });
    if (scenario.isInteractive) fakeStore.setState({ isWalking: isTrackingLocation });
  }

  return {
    getAccessState: async () => fakeStore.getState().permissions.location,
    requestPermission: async () => answerPrompt(fakeStore, 'location'),
    openLocationSettings: async () => appendRecord(fakeStore, 'openedPages', 'locationSettings'),

    async watchPosition(listener) {
      startSimulation();
      return positionEmitter.subscribe(listener);
    },

    async startUpdates() {
      const { location } = fakeStore.getState().permissions;
      if (location !== 'granted') {
        throw new Error(`permissions.location must be granted, received ${location}`);
      }
      setTracking(true);
      startSimulation();
    },

    stopUpdates: async () => setTracking(false),

    setFixListener(listener) {
      fixListener = listener;
    },

    emitLocations,
    deliverFix,

    /** Walks `distanceM` along the simulated route at once, and moves the clock with it. */
    skipDistance(distanceM) {
      const startMs = clock.getTime().getTime();
      const durationMs = (distanceM / WALKING_SPEED_MPS) * 1000;
      for (let offsetMs = 0; offsetMs < durationMs; offsetMs += SKIPPED_FIX_INTERVAL_MS) {
        const time = startMs + offsetMs + SKIPPED_FIX_INTERVAL_MS;
        emitLocations([{ ...advanceSimulation(SKIPPED_FIX_INTERVAL_MS), time }]);
      }
    },
  };
}
