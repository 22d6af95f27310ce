// The touch surface of a LineChart. `onTap` and `onDrag` receive { x }, from the left edge.
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export default function InspectionArea({ onTap, onDrag, testID }) {
  // The drag fails on vertical movement, so that the screen still scrolls.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).failOffsetY([-12, 12]).onUpdate(onDrag),
    Gesture.Tap().runOnJS(true).maxDistance(12).withTestId(`${testID}-tap`).onEnd(onTap),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} testID={testID} style={styles.area} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
