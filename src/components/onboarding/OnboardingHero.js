// A StarHero that shrinks on a short screen, so that the step's text stays above its buttons.
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { StarHero } from '../common';

const FULL_HEIGHT = 208;
const MIN_HEIGHT = 72;

export default function OnboardingHero({ color, children }) {
  const [{ height }, handleLayout] = useLayoutSize({ height: FULL_HEIGHT });

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.hero, { transform: [{ scale: height / FULL_HEIGHT }] }]}>
        <StarHero color={color}>{children}</StarHero>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_HEIGHT,
    maxHeight: FULL_HEIGHT,
  },
  hero: { position: 'absolute' },
});
