// Mounts `children` in a background render, without rendering its parent again. For content that
// starts below the screen.
import { useDeferredValue } from 'react';

export default function DeferredContent({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
