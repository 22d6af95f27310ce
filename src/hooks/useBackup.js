// The backup actions, with their toasts. Cached queries are dropped when the data is replaced.
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { MAX_BACKUP_MB } from '../domain/backup/backupFile';
import { useAction } from './useAction';

function formatImportError({ reason = 'unreadable', fieldName }, t) {
  return t(`backup.errors.${reason}`, {
    size: MAX_BACKUP_MB,
    fieldLabel: fieldName && t(`backup.fields.${fieldName}`),
  });
}

/** `preview` is the result of previewImport. `errorMessage` explains a refused file. */
export function useBackupImport() {
  const { t } = useLocale();
  const { backup, settings } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [result, setResult] = useState({});
  const dismissResult = () => setResult({});

  const pickFile = useAction(backup.previewImport, {
    onMutate: dismissResult,
    onSuccess: (preview) => setResult({ preview }),
    onError(error) {
      setResult({ errorMessage: formatImportError(error, t) });
      // errorMessage can be outside the visible part of the screen.
      showToast(t('backup.import.refused'), { isError: true });
    },
  });
  const confirmImport = useAction(() => backup.importBackup(result.preview.backup), {
    onSuccess() {
      dismissResult();
      queryClient.invalidateQueries();
      // The import can have changed the language.
      showToast(settings.getLocale().t('backup.import.done'));
    },
  });

  return { ...result, pickFile, confirmImport, dismissResult };
}

/** Returns { isRetryPending, retrySync }. A toast reports the result of a retry. */
export function useSettingsSync() {
  const { t } = useLocale();
  const { store, syncSettings } = useServices().settingsSync;
  const showToast = useToast();
  const retrySync = useAction(syncSettings, {
    onSuccess() {
      const isError = store.getState().isRetryPending;
      showToast(t(isError ? 'backup.sync.failed' : 'backup.sync.done'), { isError });
    },
  });

  return { isRetryPending: useStore(store, (state) => state.isRetryPending), retrySync };
}

export function useDataDeletion() {
  const { t } = useLocale();
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useAction(useServices().backup.deleteAllData, {
    onSuccess({ isCloudClearPending }) {
      queryClient.removeQueries();
      showToast(t(isCloudClearPending ? 'backup.deletion.cloudPending' : 'backup.deletion.done'));
    },
    onError: () => showToast(t('backup.deletion.failed'), { isError: true }),
  });
}
