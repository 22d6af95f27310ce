// The cloud sync state, export and import of a backup file, and "Delete my data".
import { ActivityIndicator } from 'react-native';
import DeleteDataGroup from '../../components/backup/DeleteDataGroup';
import ImportPreviewSheet from '../../components/backup/ImportPreviewSheet';
import SyncStatusCard from '../../components/backup/SyncStatusCard';
import { ListRow, Notice, Screen, StackHeader } from '../../components/common';
import RowGroup from '../../components/settings/RowGroup';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useBackupImport } from '../../hooks/useBackup';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';

export default function BackupScreen() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const storeName = useHealthStoreName();
  const exportBackup = useAction(useServices().backup.exportBackup);
  const { preview, errorMessage, pickFile, confirmImport, dismissResult } = useBackupImport();

  function renderActionRow(name, icon, action) {
    return (
      <ListRow
        icon={icon}
        title={t(`backup.${name}.title`)}
        subtitle={t(`backup.${name}.subtitle`)}
        trailing={action.isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
        onPress={action.run}
        testID={`backup-${name}`}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <SyncStatusCard />
      <RowGroup title={t('backup.file.title')} footnote={t('backup.file.footnote', { storeName })}>
        {renderActionRow('export', 'share-outline', exportBackup)}
        {renderActionRow('import', 'download-outline', pickFile)}
        {errorMessage && (
          <Notice
            icon="alert-circle-outline"
            color="red"
            message={errorMessage}
            testID="backup-error"
          />
        )}
      </RowGroup>
      <DeleteDataGroup />
      {preview && (
        <ImportPreviewSheet
          preview={preview}
          isImporting={confirmImport.isPending}
          onConfirm={confirmImport.run}
          onClose={dismissResult}
        />
      )}
    </Screen>
  );
}
