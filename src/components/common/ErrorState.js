// A failed load, with a retry button. `title` and `message` have general defaults.
import { useLocale } from '../../context/LocaleContext';
import EmptyState from './EmptyState';

export default function ErrorState({ title, message, actionLabel, onRetry }) {
  const { t } = useLocale();

  return (
    <EmptyState
      icon="alert-circle"
      color="red"
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      actionLabel={actionLabel ?? t('common.retry')}
      onAction={onRetry}
      testID="error-state"
    />
  );
}
