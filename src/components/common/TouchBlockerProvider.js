// Covers `children` for DOUBLE_TAP_MS on request. A modal requests it when it closes, so that the
// second tap of a double tap on its button does not press the control underneath.
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchBlockerContext } from '../../context/TouchBlockerContext';
import { DOUBLE_TAP_MS } from '../../domain/doubleTap';

export default function TouchBlockerProvider({ children }) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return undefined;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return (
    <TouchBlockerContext value={blockTouches}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TouchBlockerContext>
  );
}
