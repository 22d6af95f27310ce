// The list of saved walks.
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  QueryContent,
  Screen,
  SkeletonBlock,
  StackHeader,
} from '../../components/common';
import PastWalkList from '../../components/walk/PastWalkList';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useWalkLogs } from '../../hooks/useWalk';

const SKELETON_HEIGHTS = [86, 72, 72, 72];

export default function PastWalksScreen({ navigation }) {
  const { t } = useLocale();
  const query = useWalkLogs();

  const skeleton = SKELETON_HEIGHTS.map((height, index) => (
    <SkeletonBlock key={index} height={height} radius="card" style={styles.block} />
  ));

  return (
    <Screen header={<StackHeader title={t('walk.past.title')} />} isScrollable={false}>
      <QueryContent query={query} skeleton={skeleton}>
        {(walkLogs) =>
          walkLogs.length > 0 ? (
            <PastWalkList walkLogs={walkLogs} />
          ) : (
            <EmptyState
              icon="map"
              title={t('walk.past.emptyTitle')}
              message={t('walk.past.emptyMessage')}
              actionLabel={t('walk.start')}
              onAction={() => navigation.navigate('Walk', undefined, { pop: true })}
              testID="past-walks-empty"
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: spacing.lg },
});
