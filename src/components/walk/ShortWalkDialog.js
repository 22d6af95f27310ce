// Offers to discard the paused walk, which is under 100 m or 1 minute.
import { useLocale } from '../../context/LocaleContext';
import { useActiveWalk } from '../../hooks/useWalk';
import { Button, ConfirmDialog } from '../common';

export default function ShortWalkDialog({ onDiscard, onSave, onCancel }) {
  const { t, formatDistance } = useLocale();
  const { walk, activeSec } = useActiveWalk();

  return (
    <ConfirmDialog
      isDestructive
      icon="footsteps"
      title={t('walk.short.title')}
      message={t('walk.short.message', {
        distance: formatDistance(walk.track.distanceM, 2),
        duration: t('walk.minutes', { count: Math.floor(activeSec / 60) }),
      })}
      confirmLabel={t('walk.short.discard')}
      cancelLabel={t('walk.short.resume')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    >
      <Button variant="secondary" label={t('walk.short.save')} onPress={onSave} />
    </ConfirmDialog>
  );
}
