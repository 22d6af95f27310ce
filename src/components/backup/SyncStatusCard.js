// Where the settings are synced, and a retry while the last sync has failed.
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { AppText, Card, ListRow, Notice } from '../common';

export default function SyncStatusCard() {
  const { t } = useLocale();
  const { adapters, settingsSync } = useServices();
  const { provider } = adapters.settingsSync;
  const isRetryPending = useStore(settingsSync.store, (state) => state.isRetryPending);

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
          onAction={settingsSync.syncSettings}
          testID="sync-pending"
        />
      )}
    </Card>
  );
}
