// Pages through `cards` and shares the visible one. The remaining props are those of StoryFrame.
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useCardSharing } from '../../hooks/useCardSharing';
import { Button, IconButton, Notice, ProgressSegments, Row } from '../common';
import { getCardTheme } from './StoryCard';
import StoryFrame from './StoryFrame';
import StoryImage from './StoryImage';
import StoryStage from './StoryStage';

export default function StoryPager({ cards, notice, ...frameProps }) {
  const { title, periodName } = frameProps;
  const { t } = useLocale();
  const { cues } = useServices();
  const { shareCard, isSharing, hasFailed, imageProps } = useCardSharing(title);
  const [requestedIndex, setRequestedIndex] = useState(0);
  // A refresh can remove cards.
  const cardIndex = Math.min(requestedIndex, cards.length - 1);
  const card = cards[cardIndex];
  const theme = getCardTheme(card);
  const hasSeveralCards = cards.length > 1;
  const handleShare = () => shareCard(card);
  const formatPosition = (index) =>
    t('stories.position', { position: index + 1, total: cards.length });

  function handleMove(offset) {
    const nextIndex = cardIndex + offset;
    if (!cards[nextIndex]) return;
    setRequestedIndex(nextIndex);
    cues.playHaptic('tick');
    AccessibilityInfo.announceForAccessibility(formatPosition(nextIndex));
  }

  function renderMoveButton(name, icon, offset) {
    return (
      <IconButton
        icon={icon}
        size={sizes.button}
        label={t(`stories.actions.${name}`)}
        isDisabled={!cards[cardIndex + offset]}
        onPress={() => handleMove(offset)}
        testID={`story-${name}`}
      />
    );
  }

  const progress = hasSeveralCards && (
    <ProgressSegments
      segmentCount={cards.length}
      filledCount={cardIndex + 1}
      label={formatPosition(cardIndex)}
      color="onSurface"
    />
  );

  return (
    <View style={styles.fill}>
      {/* The opaque frame covers the image while it is captured. */}
      {imageProps && (
        <View aria-hidden style={styles.imageLayer}>
          <StoryImage title={title} periodName={periodName} {...imageProps} />
        </View>
      )}
      <StoryFrame theme={theme} progress={progress} {...frameProps}>
        <StoryStage card={card} cardIndex={cardIndex} onMove={handleMove} onShare={handleShare} />
        <View style={styles.footer}>
          {notice}
          {hasFailed && (
            <Notice
              icon="alert-circle"
              color="red"
              message={t('stories.shareFailed')}
              actionLabel={t('common.retry')}
              onAction={handleShare}
            />
          )}
          <Row>
            {hasSeveralCards && renderMoveButton('previous', 'chevron-back', -1)}
            <Button
              icon="share-outline"
              label={t('stories.actions.share')}
              isLoading={isSharing}
              onPress={handleShare}
              style={[styles.fill, { backgroundColor: theme.colors.onSurface }]}
              testID="story-share"
            />
            {hasSeveralCards && renderMoveButton('next', 'chevron-forward', 1)}
          </Row>
        </View>
      </StoryFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  imageLayer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
