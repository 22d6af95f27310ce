// A silhouette drawn as a bevelled metal rim around an enamel face, with `children` at its centre.
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { MEDAL_HIGHLIGHT } from '../../constants/medals';

function scaleAboutCenter(scale) {
  const offset = 50 * (1 - scale);
  return `translate(${offset} ${offset}) scale(${scale})`;
}

function renderGradient(id, stopColors) {
  return (
    <LinearGradient id={id} x1={0.15} y1={0} x2={0.85} y2={1}>
      {stopColors.map((color, index) => (
        <Stop key={color} offset={index / (stopColors.length - 1)} stopColor={color} />
      ))}
    </LinearGradient>
  );
}

/** `metal` and `enamel` are gradient colours. `isMatte` leaves out the inlay and the gloss. */
export default function MedalShape({ path, size, metal, enamel, isMatte = false, children }) {
  const id = useId();

  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          {renderGradient(`${id}rim`, metal)}
          {renderGradient(`${id}bevel`, [...metal].reverse())}
          {renderGradient(`${id}enamel`, enamel)}
          {!isMatte && (
            <LinearGradient id={`${id}gloss`} x1={0.2} y1={0} x2={0.7} y2={1}>
              <Stop offset={0} stopColor={MEDAL_HIGHLIGHT} stopOpacity={0.26} />
              <Stop offset={0.46} stopColor={MEDAL_HIGHLIGHT} stopOpacity={0.1} />
              <Stop offset={0.465} stopColor={MEDAL_HIGHLIGHT} stopOpacity={0} />
            </LinearGradient>
          )}
        </Defs>
        <Path
          d={path}
          fill={`url(#${id}rim)`}
          stroke={`url(#${id}rim)`}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d={path}
          transform={scaleAboutCenter(0.86)}
          fill={`url(#${id}enamel)`}
          stroke={`url(#${id}bevel)`}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {!isMatte && (
          <>
            <Path
              d={path}
              transform={scaleAboutCenter(0.74)}
              fill="none"
              stroke={metal[0]}
              strokeOpacity={0.4}
              strokeLinejoin="round"
            />
            <Path d={path} transform={scaleAboutCenter(0.83)} fill={`url(#${id}gloss)`} />
          </>
        )}
      </Svg>
      <View style={styles.medal}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
});
