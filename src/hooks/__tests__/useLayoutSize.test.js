import { act, renderHook } from '@testing-library/react-native';
import { useLayoutSize } from '../useLayoutSize';

const INITIAL_SIZE = { width: 300 };

function getSizeAfterLayout(layout) {
  const { result } = renderHook(() => useLayoutSize(INITIAL_SIZE));
  const [, handleLayout] = result.current;
  act(() => handleLayout({ nativeEvent: { layout } }));
  return result.current[0];
}

test('returns a layout that differs from initialSize', () => {
  expect(getSizeAfterLayout({ width: 280, height: 120 })).toEqual({ width: 280, height: 120 });
});

test('keeps initialSize when the layout is within 1 point of it', () => {
  expect(getSizeAfterLayout({ width: 300.4, height: 120 })).toBe(INITIAL_SIZE);
});

test('ignores the empty layout of a covered screen', () => {
  expect(getSizeAfterLayout({ width: 0, height: 0 })).toBe(INITIAL_SIZE);
});
