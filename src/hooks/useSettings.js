// The Settings document and its update action.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

export function useSettings() {
  return useStore(useServices().settings.store, (state) => state.settings);
}

export function useIsOnboardingComplete() {
  return useStore(useServices().settings.store, (state) => state.isOnboardingComplete);
}

/** Returns an action whose run(changes) updates the settings. `options` are those of useAction. */
export function useSettingsUpdate(options) {
  return useAction(useServices().settings.updateSettings, options);
}
