// Shows one short message at the top of the screen and announces it to screen readers.
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext, VisibleToastContext } from '../../context/ToastContext';
import ToastView from './ToastView';

const TOAST_DURATION_MS = 4000;

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, { isError = false } = {}) => {
    setToast({ message, isError });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <VisibleToastContext value={toast}>
        {children}
        <ToastView />
      </VisibleToastContext>
    </ToastContext>
  );
}
