// Shows one card as large as it fits, and turns taps, swipes and screen reader actions into
// onMove(1) or onMove(-1) in reading order.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { CARD_SIZE } from '../../constants/stories';
import { useLocale } from '../../context/LocaleContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { CanvasScaleContext } from './canvas';
import StoryCard from './StoryCard';

const PREVIOUS_ZONE_RATIO = 1 / 3;
const MAX_TAP_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 40;
const ENTRANCE_DURATION_MS = 380;
const ENTRANCE_OFFSET = 20;

function CardEntrance({ children }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }],
  }));

  return <Animated.View style={[styles.card, entranceStyle]}>{children}</Animated.View>;
}

export default function StoryStage({ card, cardIndex, onMove, onShare }) {
  const { t, isRtl } = useLocale();
  const [{ width, height }, handleLayout] = useLayoutSize(CARD_SIZE);
  const scale = Math.min(width / CARD_SIZE.width, height / CARD_SIZE.height);

  const swipe = Gesture.Pan()
    .withTestId('story-swipe')
    .runOnJS(true)
    .activeOffsetX([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      const forwardDistance = isRtl ? translationX : -translationX;
      const isSwipe = isCompleted && Math.abs(forwardDistance) >= MIN_SWIPE_DISTANCE;
      if (isSwipe) onMove(Math.sign(forwardDistance));
    });
  const tap = Gesture.Tap()
    .withTestId('story-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => {
      const startOffset = isRtl ? width - x : x;
      onMove(startOffset < width * PREVIOUS_ZONE_RATIO ? -1 : 1);
    });

  const actionHandlers = { next: () => onMove(1), previous: () => onMove(-1), share: onShare };

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View
        accessible
        collapsable={false}
        accessibilityActions={Object.keys(actionHandlers).map((name) => ({
          name,
          label: t(`stories.actions.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]()}
        onLayout={handleLayout}
        style={styles.stage}
        testID={`story-card-${card.type}`}
      >
        <CanvasScaleContext value={scale}>
          <CardEntrance key={cardIndex}>
            <StoryCard card={card} />
          </CardEntrance>
        </CanvasScaleContext>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  card: { pointerEvents: 'none' },
});
