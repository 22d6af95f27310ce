// Concentric eight-point stars around `children`.
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import brandMark from '../../constants/brandMark.json';
import { useTheme } from '../../context/ThemeContext';

const SIZE = 208;
const LAYERS = [
  { scale: 1.04, rotation: 0, opacity: 0.05 },
  { scale: 0.8, rotation: 22.5, opacity: 0.1 },
];

export default function StarHero({ color, children }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.hero}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {LAYERS.map(({ scale, rotation, opacity }) => (
          <Path
            key={scale}
            d={brandMark.starPath}
            fill={colors[color]}
            fillOpacity={opacity}
            stroke={colors[color]}
            strokeOpacity={opacity * 3}
            strokeWidth={0.6}
            strokeLinejoin="round"
            transform={`translate(50 50) rotate(${rotation}) scale(${scale}) translate(-50 -50)`}
          />
        ))}
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
});
