// The question that precedes the loss of unsaved changes.
import { useLocale } from '../../context/LocaleContext';
import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog({ onConfirm, onCancel }) {
  const { t } = useLocale();

  return (
    <ConfirmDialog
      isDestructive
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
