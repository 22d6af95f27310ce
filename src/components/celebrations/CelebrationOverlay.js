// The full-screen frame of a celebration: an emblem that springs in, a title and a dismiss button.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { AppText, Button, Screen, StarLattice } from '../common';

const SPRING_CONFIG = { duration: 600, dampingRatio: 0.6 };

export default function CelebrationOverlay({ color, emblem, title, onDismiss, children }) {
  const { t } = useLocale();
  const { cues } = useServices();
  const scale = useSharedValue(0.5);
  const emblemStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useBackHandler(onDismiss);
  useEffect(() => {
    scale.set(withSpring(1, SPRING_CONFIG));
    cues.playHaptic('success');
  }, [scale, cues]);

  return (
    <View aria-modal aria-live="polite" style={StyleSheet.absoluteFill}>
      <Screen
        header={<StarLattice color={color} size={380} />}
        contentStyle={styles.content}
        footer={
          <Button label={t('common.continue')} onPress={onDismiss} testID="celebration-dismiss" />
        }
      >
        <Animated.View style={[styles.emblem, emblemStyle]}>{emblem}</Animated.View>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  emblem: { marginVertical: spacing.lg },
});
