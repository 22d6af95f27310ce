// The measured size of a view, for drawings that fill it.
import { useCallback, useState } from 'react';

/** Returns [size, handleLayout]. `initialSize` applies until the first layout. */
export function useLayoutSize(initialSize) {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A screen that is covered by another can report a size of 0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
