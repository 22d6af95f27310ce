// The full-screen frame of a celebration: an emblem that springs in over confetti, a title and a
// dismiss button.
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import RadialGlow from '../badges/RadialGlow';
import { AppText, Button, Screen, StarLattice } from '../common';
import ConfettiBurst from './ConfettiBurst';

const SPRING_CONFIG = { duration: 600, dampingRatio: 0.6 };

/** `color` is a key of `colors`. `glowColor` is a colour value, and defaults to that of `color`. */
export default function CelebrationOverlay({
  color,
  glowColor,
  animationName,
  emblem,
  overline,
  title,
  isAfterDismissal,
  onDismiss,
  children,
}) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { cues } = useServices();
  const guardProps = useDoubleTapGuard(isAfterDismissal);
  const scale = useSharedValue(0.5);
  const emblemStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useBackHandler(onDismiss);
  useEffect(() => {
    // An open keyboard would cover the dismiss button.
    Keyboard.dismiss();
    scale.set(withSpring(1, SPRING_CONFIG));
    cues.playHaptic('success');
  }, [scale, cues]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen
        header={<StarLattice color={color} size={380} />}
        contentStyle={styles.content}
        footer={
          <Button
            label={t('common.continue')}
            onPress={onDismiss}
            testID="celebration-dismiss"
            {...guardProps}
          />
        }
      >
        <View style={styles.emblem}>
          <RadialGlow color={glowColor ?? colors[color]} size={420} hasBeams />
          <ConfettiBurst name={animationName} />
          <Animated.View style={emblemStyle}>{emblem}</Animated.View>
        </View>
        <View>
          {overline && (
            <AppText variant="cardTitle" color={color} align="center">
              {overline}
            </AppText>
          )}
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
        </View>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  emblem: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.lg },
});
