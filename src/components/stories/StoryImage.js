// The view that is captured: a card between the story's name and the app's mark, without controls.
// It measures IMAGE_SIZE_PX at any pixel density, so the capture is never resampled.
import { PixelRatio, View } from 'react-native';
import { CARD_GUTTER, CARD_SIZE, IMAGE_SIZE_PX } from '../../constants/stories';
import { useLocale } from '../../context/LocaleContext';
import { BrandMark } from '../common';
import { CanvasScaleContext, CanvasText, CanvasView } from './canvas';
import StoryBackground from './StoryBackground';
import StoryCard, { getCardTheme } from './StoryCard';

export default function StoryImage({ ref, card, title, periodName, onLayout }) {
  const { t } = useLocale();
  const theme = getCardTheme(card);
  const width = IMAGE_SIZE_PX.width / PixelRatio.get();
  const height = IMAGE_SIZE_PX.height / PixelRatio.get();
  const scale = width / CARD_SIZE.width;

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={onLayout}
      style={{ width, height, backgroundColor: theme.colors.background }}
      testID="story-image"
    >
      <CanvasScaleContext value={scale}>
        <StoryBackground theme={theme} latticeSize={width} style={styles.background}>
          <CanvasView style={styles.header}>
            <CanvasText size={14} weight="bold" color="accent">
              {title}
            </CanvasText>
            <CanvasText size={14} weight="bold">
              {periodName}
            </CanvasText>
          </CanvasView>
          <StoryCard card={card} />
          <CanvasView style={styles.brand}>
            <BrandMark size={28 * scale} fill={theme.colors.accent} />
            <CanvasText size={18} weight="extraBold">
              {t('common.appName')}
            </CanvasText>
          </CanvasView>
        </StoryBackground>
      </CanvasScaleContext>
    </View>
  );
}

const styles = {
  background: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: 56,
    paddingHorizontal: CARD_GUTTER,
    paddingBottom: 6,
  },
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingBottom: 8,
  },
};
