// Opens the Week Review or Year Story that contains `date`, or the latest ones when it is null.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { STORY_THEMES } from '../../constants/stories';
import { radii, sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Icon, Row, Touchable } from '../common';
import StoryBackground from './StoryBackground';

const LINKS = [
  {
    period: 'week',
    routeName: 'WeekReview',
    icon: 'albums',
    hue: 'blue',
    testID: 'open-week-review',
  },
  {
    period: 'year',
    routeName: 'YearStory',
    icon: 'sparkles',
    hue: 'purple',
    testID: 'open-year-story',
  },
];

export default function StoryLinks({ date }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Row style={styles.links}>
      {LINKS.map(({ period, routeName, icon, hue, testID }) => (
        <Touchable
          key={period}
          label={t(`stories.${period}.title`)}
          onPress={() => navigation.navigate(routeName, { date })}
          style={styles.link}
          testID={testID}
        >
          <StoryBackground
            isCompact
            theme={STORY_THEMES[hue]}
            latticeSize={130}
            style={styles.tile}
          >
            <Icon name={icon} color="accent" />
            <AppText weight="bold" style={styles.label}>
              {t(`stories.${period}.title`)}
            </AppText>
          </StoryBackground>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'stretch' },
  link: { flex: 1 },
  label: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
});
