// Gives components showToast(message, { isError }).
import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);
export const VisibleToastContext = createContext(null);

export function useToast() {
  return useContext(ToastContext);
}
