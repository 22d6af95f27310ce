// Deletes a saved walk or workout after a confirmation that says what is kept. `deleteLog` is
// asynchronous, and `label` names the button and the confirmation.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { ConfirmDialog, IconButton } from '../common';

export default function DeleteLogButton({ label, title, deleteLog, onDeleted }) {
  const { t } = useLocale();
  const showToast = useToast();
  const storeName = useHealthStoreName();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(deleteLog, {
    onSuccess() {
      setIsConfirming(false);
      showToast(t('healthWrites.deleted'));
      onDeleted?.();
    },
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
        testID="log-delete"
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={title}
          message={t('healthWrites.deleteMessage', { storeName })}
          confirmLabel={label}
          isLoading={deletion.isPending}
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
