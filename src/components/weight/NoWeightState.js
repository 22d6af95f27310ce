// The empty state of the Health tab's weight card.
import { useLocale } from '../../context/LocaleContext';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { EmptyState } from '../common';

export default function NoWeightState({ onAdd }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();

  return (
    <EmptyState
      icon="scale-outline"
      color="cyan"
      title={t('health.weight.emptyTitle')}
      message={t('health.weight.emptyMessage', { storeName })}
      actionLabel={t('weight.add')}
      onAction={onAdd}
    />
  );
}
