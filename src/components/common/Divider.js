// A horizontal hairline.
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export default function Divider() {
  const { colors } = useTheme();
  return <View style={{ alignSelf: 'stretch', height: 1, backgroundColor: colors.outline }} />;
}
