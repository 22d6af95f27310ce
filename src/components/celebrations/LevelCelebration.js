// Celebrates a new level.
import { LEVEL_EMBLEM_COLORS } from '../../constants/medals';
import { useLocale } from '../../context/LocaleContext';
import { getLevelThreshold, MAX_LEVEL } from '../../domain/progress';
import LevelEmblem from '../badges/LevelEmblem';
import { AppText, Chip } from '../common';
import CelebrationOverlay from './CelebrationOverlay';

export default function LevelCelebration({ celebration: { level }, ...overlayProps }) {
  const { t } = useLocale();

  return (
    <CelebrationOverlay
      color="purple"
      glowColor={LEVEL_EMBLEM_COLORS.enamel[0]}
      animationName="level"
      emblem={<LevelEmblem level={level} size={184} />}
      overline={t('badges.levelUp.overline')}
      title={t('badges.levelUp.title', { level })}
      {...overlayProps}
    >
      <AppText color="onSurfaceVariant" align="center">
        {t('badges.levelUp.message', { steps: getLevelThreshold(level) })}
      </AppText>
      <Chip
        icon="flag"
        color="purple"
        label={
          level === MAX_LEVEL
            ? t('badges.level.highest')
            : t('badges.levelUp.next', { level: level + 1, steps: getLevelThreshold(level + 1) })
        }
      />
    </CelebrationOverlay>
  );
}
