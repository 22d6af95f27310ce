// Renders the whole App over fakes.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { DOUBLE_TAP_MS } from '../src/domain/doubleTap';
import { loadServices } from '../src/services';
import { createTestDevice } from './createTestDevice';

// An update can schedule another one in a zero-delay timer.
const SETTLE_PASS_COUNT = 3;

/** Runs `action`, such as a call on `controls`, and settles the updates that it causes. */
export async function performAction(action) {
  await act(async () => {
    await action?.();
  });
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Advances the timers and the fake clock. */
export function advanceClock(durationMs) {
  return performAction(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function pressControl(name, role = 'button') {
  return performAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressTestId(testID) {
  return performAction(() => fireEvent.press(screen.getByTestId(testID)));
}

export function enterText(label, text) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function dismissCelebrations() {
  while (screen.queryByTestId('celebration-dismiss')) {
    await pressTestId('celebration-dismiss');
    await advanceClock(DOUBLE_TAP_MS);
  }
}

/** Launches App on an existing test device. */
export async function launchApp(device) {
  const adapters = { ...device.adapters };
  render(<App adapters={adapters} />);
  await performAction();
  return { ...device, services: await loadServices(adapters) };
}

/** Ends the running App and launches a new one over the same storage and fakes. */
export async function relaunchApp(device) {
  screen.unmount();
  await performAction();
  return launchApp(device);
}

/** Resolves with the fields of createTestDevice and `services`, once the launch has settled. */
export async function renderApp(scenario) {
  return launchApp(await createTestDevice(scenario));
}
