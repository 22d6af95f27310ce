// Says when the figures on screen come from the cache or are still incomplete.
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useActivityStatus } from '../../hooks/useActivity';
import { Notice } from '../common';

export default function SyncNotice() {
  const { t } = useLocale();
  const { activity } = useServices();
  const hasSyncError = useActivityStatus((status) => status.hasSyncError);
  const isFirstImport = useActivityStatus((status) => status.isImporting && !status.importDate);

  if (hasSyncError) {
    return (
      <Notice
        icon="refresh"
        message={t('healthAccess.cachedNotice')}
        actionLabel={t('common.retry')}
        onAction={activity.refreshActivity}
      />
    );
  }
  return (
    isFirstImport && <Notice icon="time-outline" message={t('healthAccess.importingNotice')} />
  );
}
