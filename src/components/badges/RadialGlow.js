// A soft circle of light behind the centre of its parent, optionally with beams.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RadialLight } from '../stories/shapes';

const LIGHT_PROPS = { center: [50, 50], radius: 50, opacity: 0.36 };

/** `color` is a colour value, such as a medal's enamel. */
export default memo(function RadialGlow({ color, size, hasBeams = false }) {
  return (
    <View aria-hidden style={styles.layer}>
      <View style={{ width: size, height: size }}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <RadialLight color={color} {...LIGHT_PROPS} />
          {hasBeams && <RadialLight hasBeams color={color} {...LIGHT_PROPS} />}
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
