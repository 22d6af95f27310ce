// The shareable card of a badge; a seasonal badge has one for each year. Route parameter: `badgeKey`.
import { EmptyState } from '../../components/common';
import StoryViewer from '../../components/stories/StoryViewer';
import { useLocale } from '../../context/LocaleContext';
import { useBadgeStory } from '../../hooks/useStories';

export default function BadgeStoryScreen({ route }) {
  const { t } = useLocale();

  return (
    <StoryViewer
      query={useBadgeStory(route.params.badgeKey)}
      title={t('stories.badge.title')}
      emptyState={
        <EmptyState
          icon="ribbon"
          title={t('stories.badge.empty')}
          message={t('stories.badge.emptyMessage')}
        />
      }
    />
  );
}
