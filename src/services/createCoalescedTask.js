// Serializes the runs of a task that always works from the current state.
import pLimit from 'p-limit';

/** Returns requestRun(). Requests that arrive before a run starts share that run's promise. */
export function createCoalescedTask(runTask) {
  const enqueue = pLimit(1);
  let queuedRun = null;

  return function requestRun() {
    queuedRun ??= enqueue(() => {
      queuedRun = null;
      return runTask();
    });
    return queuedRun;
  };
}
