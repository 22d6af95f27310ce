// Makes the home screen icon follow settings.iconColor, at the moments that the platform allows.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { subscribeToValue } from '../subscribeToValue';

export function createAppIconService({ adapters, lifecycle, settings, walk }) {
  const { appIcon, logger } = adapters;
  const store = createStore(() => ({ hasSwitchError: false }));
  const enqueueSwitch = pLimit(1);

  function canSwitchIcon() {
    const { isForeground } = lifecycle.store.getState();
    // A switch in the background can end the process, and with it the recording of a walk.
    return appIcon.switchesInBackground ? !isForeground && !walk.isWalkActive() : isForeground;
  }

  /** Never rejects. A failure sets hasSwitchError. */
  function applyIconColor() {
    return enqueueSwitch(async () => {
      if (!canSwitchIcon()) return;
      try {
        await appIcon.setIconColor(settings.getSettings().iconColor);
        store.setState({ hasSwitchError: false });
      } catch (error) {
        logger.logError('appIcon.setIconColor failed', error);
        store.setState({ hasSwitchError: true });
      }
    });
  }

  return {
    store,
    applyIconColor,

    start() {
      applyIconColor();
      return [
        subscribeToValue(settings.store, (state) => state.settings.iconColor, applyIconColor),
        lifecycle.subscribeToForeground(applyIconColor),
        lifecycle.subscribeToBackground(applyIconColor),
      ];
    },
  };
}
