// One shape of a skeleton. Place blocks inside a LoadingState.
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** `radius` is a key of `radii`. */
export default function SkeletonBlock({ width, height, radius = 'small', style }) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  return <View style={[{ width, height, borderRadius: radii[radius], backgroundColor }, style]} />;
}
