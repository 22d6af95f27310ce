// Where the settings are synced, and a retry while the last sync has failed.
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSettingsSync } from '../../hooks/useBackup';
import { AppText, Card, ListRow, Notice } from '../common';

export default function SyncStatusCard() {
  const { t } = useLocale();
  const { provider } = useServices().adapters.settingsSync;
  const { isRetryPending, retrySync } = useSettingsSync();

  return (
    <Card latticeColor="blue">
      <ListRow
        icon={isRetryPending ? 'cloud-offline' : 'cloud'}
        iconColor="blue"
        title={t('backup.sync.title')}
        subtitle={t(`backup.sync.${provider}.name`)}
      />
      <AppText color="onSurfaceVariant">{t(`backup.sync.${provider}.message`)}</AppText>
      {isRetryPending && (
        <Notice
          icon="time-outline"
          color="amber"
          message={t('backup.sync.pending')}
          actionLabel={t('common.retry')}
          onAction={retrySync.run}
          testID="sync-pending"
        />
      )}
    </Card>
  );
}
