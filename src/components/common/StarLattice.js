// A lattice of eight-point stars that fades out from the top end corner of its parent.
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';

const STARS_PER_SIDE = 5;
const STAR_SIZE = 92;
const VIEW_BOX_SIZE = STARS_PER_SIDE * STAR_SIZE;
const STAR_OUTLINE =
  'l13.5 13.5h19v19l13.5 13.5-13.5 13.5v19h-19l-13.5 13.5-13.5-13.5h-19v-19l-13.5-13.5 13.5-13.5v-19h19z';

const LATTICE_PATH = Array.from({ length: STARS_PER_SIDE ** 2 }, (_, index) => {
  const x = ((index % STARS_PER_SIDE) + 0.5) * STAR_SIZE;
  const y = Math.floor(index / STARS_PER_SIDE) * STAR_SIZE;
  return `M${x} ${y}${STAR_OUTLINE}`;
}).join('');

export default memo(function StarLattice({ color, size = 260, opacity = 0.2 }) {
  const { colors } = useTheme();
  const cornerX = useLocale().isRtl ? 0 : VIEW_BOX_SIZE;
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.bounds}>
      <View style={styles.corner}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={cornerX}
              cy={0}
              r={VIEW_BOX_SIZE}
            >
              <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
              <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={LATTICE_PATH} fill="none" stroke={`url(#${gradientId})`} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  corner: { position: 'absolute', top: 0, end: 0 },
});
