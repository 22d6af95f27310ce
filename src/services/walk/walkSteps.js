// Counts the steps of the active walk.
import { sum } from 'd3-array';
import pTimeout from 'p-timeout';
import { getWalkStatus } from '../../domain/walk/activeWalk';

const STEP_HISTORY_TIMEOUT_MS = 2000;

export function createWalkSteps({ adapters, runLogged, lifecycle, activity }, store) {
  function addSensorSteps({ totalSteps }, previousSensorState) {
    const { walk } = store.getState();
    const stepCount = totalSteps - previousSensorState.totalSteps;
    if (stepCount === 0 || getWalkStatus(walk) !== 'recording') return;
    store.setState({ walk: { ...walk, pedometerSteps: walk.pedometerSteps + stepCount } });
  }

  function readIntervalSteps({ startMs, endMs }) {
    return adapters.pedometer.readStepCount({
      startTime: new Date(startMs),
      endTime: endMs === null ? adapters.clock.getTime() : new Date(endMs),
    });
  }

  return {
    subscribeToSensor: () => activity.sensorStore.subscribe(addSensorSteps),

    /** The app's pedometer subscription ends in the background. */
    isPedometerCounting: () =>
      lifecycle.store.getState().isForeground &&
      activity.sensorStore.getState().permissionState === 'granted',

    /** Replaces the estimate with the pedometer's history, which only iOS has. Never rejects. */
    reconcileSteps: () =>
      runLogged('Reading the steps of the walk', async () => {
        const { id, intervals } = store.getState().walk;
        const stepCounts = await pTimeout(Promise.all(intervals.map(readIntervalSteps)), {
          milliseconds: STEP_HISTORY_TIMEOUT_MS,
        });
        const { walk } = store.getState();
        if (walk?.id !== id || stepCounts.includes(null)) return;
        const pedometerSteps = Math.max(walk.pedometerSteps, sum(stepCounts));
        store.setState({ walk: { ...walk, pedometerSteps, uncountedDistanceM: 0 } });
      }),
  };
}
