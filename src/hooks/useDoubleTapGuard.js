// For a button that appears where another was: the second tap of a double tap must not press it.
import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../domain/doubleTap';

/**
 * Returns props that disable a Touchable for DOUBLE_TAP_MS after `isEnabled` becomes true. They set
 * Pressable's `disabled`, because the dimming of `isDisabled` would flash.
 */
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

  return isEnabled && !hasDelayElapsed ? { disabled: true } : {};
}
