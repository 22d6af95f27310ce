// The states of a story whose cards come from `query`. The remaining props are those of StoryFrame.
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useActivityState } from '../../hooks/useActivity';
import ActivityGate from '../activity/ActivityGate';
import SyncNotice from '../activity/SyncNotice';
import { QueryContent, SkeletonBlock } from '../common';
import StoryFrame from './StoryFrame';
import StoryPager from './StoryPager';

function StorySkeleton() {
  return (
    <>
      <SkeletonBlock width={140} height={24} />
      <SkeletonBlock width={240} height={64} />
      <SkeletonBlock width={240} height={240} radius="round" style={styles.drawing} />
    </>
  );
}

/** With `needsSteps`, the locked and error states of the health store replace the cards. */
export default function StoryViewer({ query, needsSteps = false, emptyState, ...frameProps }) {
  const isBlocked = useActivityState() !== 'ready' && needsSteps;

  if (!isBlocked && query.data?.length > 0) {
    return <StoryPager cards={query.data} notice={needsSteps && <SyncNotice />} {...frameProps} />;
  }
  return (
    <StoryFrame {...frameProps}>
      <ScrollView contentContainerStyle={styles.content}>
        {isBlocked ? (
          <ActivityGate skeleton={<StorySkeleton />} lockedTestID="story-locked" />
        ) : (
          <QueryContent query={query} skeleton={<StorySkeleton />}>
            {() => emptyState}
          </QueryContent>
        )}
      </ScrollView>
    </StoryFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  drawing: { alignSelf: 'center', marginVertical: spacing.xxl },
});
