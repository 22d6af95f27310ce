// The process state. iOS 'inactive' (a system prompt or Control Center) counts as foreground.
import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState } from 'react-native';

function isForeground() {
  return AppState.currentState !== 'background';
}

export const appState = {
  isForeground,
  hideSplashScreen,

  /** Calls `listener(isForeground)` on each change. Returns the unsubscribe function. */
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'inactive' || (state === 'active') === wasForeground) return;
      wasForeground = state === 'active';
      listener(wasForeground);
    });
    return () => subscription.remove();
  },

  /** Restarts the JavaScript runtime. */
  reloadApp: (reason) => reloadAppAsync(reason),
};
