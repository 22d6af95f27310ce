// For a button that appears where another was: the second tap of a double tap must not press it.
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DOUBLE_TAP_MS } from '../domain/doubleTap';

/** Returns a style that ignores touches for DOUBLE_TAP_MS after `isEnabled` becomes true. */
export function useDoubleTapGuard(isEnabled = true) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isEnabled]);

  return isEnabled && !hasDelayElapsed && styles.guarded;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
