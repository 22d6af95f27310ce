// Presses a button that useDoubleTapGuard disables when it appears.
import { DOUBLE_TAP_MS } from '../src/domain/doubleTap';
import { advanceClock, pressControl } from './renderApp';

export async function pressGuardedButton(name) {
  await advanceClock(DOUBLE_TAP_MS);
  await pressControl(name);
}
