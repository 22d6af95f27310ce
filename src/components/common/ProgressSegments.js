// Progress through a sequence. `filledCount` can be fractional.
import { StyleSheet } from 'react-native';
import ProgressBar from './ProgressBar';
import Row from './Row';

// More segments than this would be too narrow to see, so they merge into one bar.
const MAX_SEGMENT_COUNT = 24;
const SEGMENT_HEIGHT = 4;

export default function ProgressSegments({ segmentCount, filledCount, label, color, style }) {
  const progressValues =
    segmentCount > MAX_SEGMENT_COUNT
      ? [filledCount / segmentCount]
      : Array.from({ length: segmentCount }, (_, index) => filledCount - index);

  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs" style={style}>
      {progressValues.map((progress, index) => (
        <ProgressBar
          key={index}
          progress={progress}
          color={color}
          height={SEGMENT_HEIGHT}
          style={styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1 },
});
