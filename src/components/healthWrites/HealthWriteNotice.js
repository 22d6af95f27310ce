// Says whether the health store has the workout or walk with `id`. Without `id` it appears only
// while some write has failed.
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useActivityStatus } from '../../hooks/useActivity';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useHealthWriteState } from '../../hooks/useHealthWriteState';
import { Notice } from '../common';

const APPEARANCES = {
  saved: { icon: 'checkmark-circle', color: 'green' },
  saving: { icon: 'time-outline' },
  failed: { icon: 'time-outline', color: 'amber' },
  denied: { icon: 'lock-closed-outline', color: 'amber' },
};

export default function HealthWriteNotice({ id }) {
  const { t } = useLocale();
  const { adapters, activity, healthWrites } = useServices();
  const storeName = useHealthStoreName();
  const writeState = useHealthWriteState(id);
  const canPrompt = useActivityStatus((status) => status.accessState === 'notRequested');
  const allowWrites = useAction(async () => {
    if (!canPrompt) return adapters.healthStore.openSettings();
    await activity.requestHealthAccess();
    return healthWrites.flushPendingWrites();
  });

  const action = {
    failed: { actionLabel: t('common.retry'), onAction: healthWrites.flushPendingWrites },
    denied: { actionLabel: t('healthWrites.allow'), onAction: () => allowWrites.run() },
  }[writeState];
  if (writeState === null || (id === undefined && !action)) return null;

  return (
    <Notice
      message={t(`healthWrites.${writeState}`, { storeName })}
      testID={`health-write-${writeState}`}
      {...APPEARANCES[writeState]}
      {...action}
    />
  );
}
