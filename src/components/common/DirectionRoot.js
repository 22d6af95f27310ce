// The root of a view tree: it sets the layout direction and hosts gestures. A Modal starts a new
// native tree, so it needs its own.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLocale } from '../../context/LocaleContext';

export default function DirectionRoot({ children }) {
  const { direction } = useLocale();
  return <GestureHandlerRootView style={{ flex: 1, direction }}>{children}</GestureHandlerRootView>;
}
