// The measured size of a view, for drawings that fill it.
import { useCallback, useState } from 'react';

// Layout is rounded to physical pixels, so a difference of under 1 point is no change.
function isSizeCurrent(size, layout) {
  return Object.entries(size).every(
    ([dimension, value]) => Math.abs(layout[dimension] - value) < 1,
  );
}

/**
 * Returns [size, handleLayout]. `initialSize` has the dimensions that the caller uses. It applies
 * until a layout differs from it, so a correct estimate saves a render.
 */
export function useLayoutSize(initialSize) {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // A screen that is covered by another can report a size of 0.
    if (width === 0) return;
    setSize((previousSize) =>
      isSizeCurrent(previousSize, layout) ? previousSize : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
