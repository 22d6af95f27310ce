// Mounts `children` in an interruptible render after the first one, for content that is not in view.
import { useDeferredValue } from 'react';

export default function DeferredContent({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
