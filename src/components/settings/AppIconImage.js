// The home screen icon in `iconColor`, drawn as scripts/generateIcons.mjs draws it.
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import brandMark from '../../constants/brandMark.json';
import iconGradients from '../../constants/iconGradients.json';
import { BrandMark } from '../common';

const MARK_SCALE = 0.72;

export default function AppIconImage({ iconColor, size }) {
  const gradientId = useId();
  const [startColor, endColor] = iconGradients[iconColor];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0.6} y2={1}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={23} fill={`url(#${gradientId})`} />
        <Path d={brandMark.starPath} fill="white" opacity={0.1} />
      </Svg>
      <View style={styles.mark}>
        <BrandMark size={size * MARK_SCALE} fill="white" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
