// The level on an eight-point star. It is decorative, so its parent names the level.
import { memo } from 'react';
import brandMark from '../../constants/brandMark.json';
import { LEVEL_EMBLEM_COLORS, MEDAL_HIGHLIGHT } from '../../constants/medals';
import { useLocale } from '../../context/LocaleContext';
import { AppText } from '../common';
import MedalShape from './MedalShape';

export default memo(function LevelEmblem({ level, size }) {
  const { formatNumber } = useLocale();

  return (
    <MedalShape path={brandMark.starPath} size={size} {...LEVEL_EMBLEM_COLORS}>
      <AppText
        weight="bold"
        align="center"
        isFixedSize
        style={{
          color: MEDAL_HIGHLIGHT,
          fontSize: size * 0.36,
          lineHeight: size * 0.56,
          marginTop: size * 0.05,
        }}
      >
        {formatNumber(level)}
      </AppText>
    </MedalShape>
  );
});
