// Hermes keeps the launch time zone until the runtime restarts.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Restarts after a zone change, while the calling screen is focused and so no form is open. */
export function useTimeZoneReload() {
  const { adapters, lifecycle, runLogged } = useServices();
  const hasTimeZoneChanged = useStore(lifecycle.store, (state) => state.hasTimeZoneChanged);
  const shouldReload = useIsFocused() && hasTimeZoneChanged;

  useEffect(() => {
    if (shouldReload) runLogged('Reload', () => adapters.appState.reloadApp('Time zone changed'));
  }, [shouldReload, adapters, runLogged]);
}
