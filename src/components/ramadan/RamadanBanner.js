// A hero card in Ramadan's night colours, in both appearances.
import { StyleSheet } from 'react-native';
import { STORY_THEMES } from '../../constants/stories';
import { radii, spacing } from '../../constants/theme';
import StoryBackground from '../stories/StoryBackground';

export default function RamadanBanner({ testID, children }) {
  return (
    <StoryBackground isCompact theme={STORY_THEMES.navy} style={styles.banner} testID={testID}>
      {children}
    </StoryBackground>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
