// blockTouches(), which makes the screens ignore touches for DOUBLE_TAP_MS.
import { createContext, useContext } from 'react';

export const TouchBlockerContext = createContext(() => {});

export function useTouchBlocker() {
  return useContext(TouchBlockerContext);
}
