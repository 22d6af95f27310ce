// The full-screen frame of a story: background, optional `progress`, title and close button.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_SIZE, STORY_THEMES } from '../../constants/stories';
import { radii, sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Icon, IconButton, Row, Touchable } from '../common';
import StoryBackground from './StoryBackground';

/** With `onChoosePeriod`, periodName is a button. */
export default function StoryFrame({
  theme = STORY_THEMES.green,
  title,
  periodName,
  onChoosePeriod,
  progress,
  children,
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const TitleContainer = onChoosePeriod ? Touchable : View;
  const buttonProps = onChoosePeriod && {
    label: t('common.labelledValue', { label: t('stories.choosePeriod'), value: periodName }),
    onPress: onChoosePeriod,
    testID: 'story-period',
  };

  return (
    <StoryBackground
      theme={theme}
      latticeSize={CARD_SIZE.width}
      style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        {progress}
        <Row style={styles.titleLine}>
          <TitleContainer style={styles.titles} {...buttonProps}>
            <AppText variant="cardTitle" role="heading" isFixedSize>
              {title}
            </AppText>
            {periodName && (
              <Row
                gap="xs"
                style={[styles.period, { backgroundColor: theme.colors.surfaceVariant }]}
              >
                <AppText variant="caption" weight="bold" isFixedSize>
                  {periodName}
                </AppText>
                {onChoosePeriod && <Icon name="chevron-down" size={14} />}
              </Row>
            )}
          </TitleContainer>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={navigation.goBack}
            testID="story-close"
          />
        </Row>
      </View>
      {children}
    </StoryBackground>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  titleLine: { justifyContent: 'space-between' },
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  period: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.round },
});
