// A hue that fades outwards and fills its parent. `centerX` is 0 at the left edge and 1 at the right.
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

export default function RadialTint({ color, centerX = 0.5, opacity = 0.16 }) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={centerX * 100}
            cy={50}
            r={65}
          >
            <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
