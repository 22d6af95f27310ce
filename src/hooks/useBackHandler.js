// Intercepts the Android back button.
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of the default action. A null `onBack` restores the default. */
export function useBackHandler(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
