// Whether the screen is as narrow as a 320-point phone.
import { useWindowDimensions } from 'react-native';

// Below this width, a card between the gutters cannot hold seven touch targets in a row.
const MIN_REGULAR_WIDTH = 350;

export function useIsNarrowScreen() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
