// The card on Today that returns to the active walk.
import { getTintStyle } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getWalkStatus } from '../../domain/walk/activeWalk';
import { useActiveWalk } from '../../hooks/useWalk';
import { Card, Icon, ListRow } from '../common';

export default function ActiveWalkCard(cardProps) {
  const { t, formatDistance, formatDuration } = useLocale();
  const { colors } = useTheme();
  const { walk, activeSec } = useActiveWalk();
  const isPaused = getWalkStatus(walk) === 'paused';
  const color = isPaused ? 'amber' : 'accent';
  const title = t(isPaused ? 'walk.paused' : 'walk.inProgress');
  const totals = t('common.joined', {
    first: formatDistance(walk.track.distanceM, 2),
    second: formatDuration(activeSec),
  });

  return (
    <Card
      label={t('common.labelledValue', { label: title, value: totals })}
      style={getTintStyle(colors[color])}
      {...cardProps}
    >
      <ListRow
        icon={isPaused ? 'pause' : 'walk'}
        iconColor={color}
        title={title}
        subtitle={totals}
        trailing={<Icon name="chevron-forward" color={color} />}
      />
    </Card>
  );
}
