// Runs the services without React.
import { loadServices } from '../src/services';
import { createTestDevice } from './createTestDevice';

let stopServices;

afterEach(() => {
  stopServices?.();
  stopServices = undefined;
  jest.clearAllTimers();
});

/** Advances the timers and the fake clock, and settles the promises that result. */
export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts new services over the storage and fakes of `device`, as a new process does. */
export async function restartServices(device) {
  stopServices?.();
  await advanceClock();
  const services = await loadServices({ ...device.adapters });
  stopServices = services.startAll();
  await advanceClock();
  return { ...device, services };
}

/** Resolves with the fields of createTestDevice and `services`, once the launch has settled. */
export async function startServices(scenario) {
  return restartServices(await createTestDevice(scenario));
}
