// Loads the fonts and the services in parallel, then hides the splash screen.
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';
import { Vazirmatn_800ExtraBold } from '@expo-google-fonts/vazirmatn/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { loadServices } from '../services';

const FONTS = { Vazirmatn_400Regular, Vazirmatn_700Bold, Vazirmatn_800ExtraBold, ...Ionicons.font };

/** Returns { isSettled, services, retryStartup }. `services` is null when loading failed. */
export function useStartup(adapters) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [services, setServices] = useState();
  // After a font error the app still works with the system font.
  const isSettled = (areFontsLoaded || fontError !== null) && services !== undefined;

  const startServices = useCallback(() => {
    loadServices(adapters).then(setServices, (error) => {
      adapters.logger.logError('loadServices failed', error);
      setServices(null);
    });
  }, [adapters]);

  useEffect(startServices, [startServices]);
  useEffect(() => {
    if (isSettled) adapters.appState.hideSplashScreen();
  }, [isSettled, adapters]);

  return { isSettled, services, retryStartup: startServices };
}
