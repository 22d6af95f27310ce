// Offers last week's review on Today until it is opened or dismissed.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { STORY_THEMES } from '../../constants/stories';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOfferedWeek } from '../../hooks/useStories';
import { formatDateRange } from '../../i18n/periodFormatters';
import { IconButton, ListRow } from '../common';
import StoryBackground from './StoryBackground';

export default function WeekReviewOffer() {
  const locale = useLocale();
  const navigation = useNavigation();
  const range = useOfferedWeek();
  const dismissal = useAction(useServices().stories.dismissWeekOffer);
  if (!range) return null;

  function handleOpen() {
    navigation.navigate('WeekReview', { date: range.startDate });
    dismissal.run(range.startDate);
  }

  return (
    <StoryBackground isCompact theme={STORY_THEMES.blue} latticeSize={200} style={styles.offer}>
      <View style={styles.link}>
        <ListRow
          icon="play"
          title={locale.t('stories.offer.title')}
          subtitle={formatDateRange(locale, range)}
          trailing={null}
          onPress={handleOpen}
          testID="week-review-offer"
        />
      </View>
      <IconButton
        icon="close"
        label={locale.t('stories.offer.dismiss')}
        onPress={() => dismissal.run(range.startDate)}
      />
    </StoryBackground>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  link: { flex: 1 },
});
