// Offers to discard the paused walk, which is under 100 m or 1 minute.
import { useLocale } from '../../context/LocaleContext';
import { useActiveWalk } from '../../hooks/useWalk';
import { Button, ConfirmDialog } from '../common';

export default function ShortWalkDialog({ onDiscard, onSave, onCancel }) {
  const { t, formatDistance, formatDuration } = useLocale();
  const { walk, activeSec } = useActiveWalk();

  return (
    <ConfirmDialog
      isDestructive
      icon="footsteps"
      title={t('walk.short.title')}
      message={t('walk.short.message', {
        distance: formatDistance(walk.track.distanceM, 2),
        duration: formatDuration(activeSec),
      })}
      confirmLabel={t('walk.short.discard')}
      cancelLabel={t('walk.short.back')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    >
      <Button variant="secondary" label={t('walk.short.save')} onPress={onSave} />
    </ConfirmDialog>
  );
}
