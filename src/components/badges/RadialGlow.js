// A soft circle of light behind the centre of its parent, optionally with rays.
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

const RAY_COUNT = 16;

function formatEdgePoint(rayPosition) {
  const angle = (2 * Math.PI * rayPosition) / RAY_COUNT;
  return `${(50 + 50 * Math.sin(angle)).toFixed(1)} ${(50 - 50 * Math.cos(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M50 50L${formatEdgePoint(index - 0.2)}L${formatEdgePoint(index + 0.2)}Z`,
).join('');

/** `color` is a colour value, such as a medal's enamel. */
export default memo(function RadialGlow({ color, size, hasRays = false }) {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.layer}>
      <View style={{ width: size, height: size }}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={50} r={50}>
              <Stop offset={0} stopColor={color} stopOpacity={0.42} />
              <Stop offset={0.55} stopColor={color} stopOpacity={0.14} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
          {hasRays && <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
