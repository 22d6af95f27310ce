// Picks the state of one metric's query: skeleton, error, missing permission or `children(data)`.
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSampleRefresh } from '../../hooks/useHealth';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { EmptyState, ErrorState, LoadingState, Notice, SkeletonBlock } from '../common';

export default function MetricContent({ metric, query, children }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const { refreshSamples, restartRead } = useSampleRefresh(metric);
  const openSettings = useAction(useServices().adapters.healthStore.openSettings);

  if (query.isPending) {
    return (
      <LoadingState onRetry={restartRead}>
        <SkeletonBlock width={120} height={28} />
        <SkeletonBlock width={80} height={14} />
        <SkeletonBlock height={140} radius="tile" />
      </LoadingState>
    );
  }
  if (query.data === undefined) {
    return (
      <ErrorState
        title={t(`health.${metric}.error`)}
        message={t('health.errorMessage', { storeName })}
        onRetry={restartRead}
      />
    );
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="lock-closed"
        color={HEALTH_METRICS[metric].color}
        title={t('health.permissionTitle')}
        message={t(`health.${metric}.permission`, { storeName })}
        actionLabel={t('common.openSettings')}
        onAction={openSettings.run}
      />
    );
  }
  return (
    <>
      {query.isError && (
        <Notice
          icon="refresh"
          message={t('healthAccess.cachedNotice')}
          actionLabel={t('common.retry')}
          onAction={refreshSamples}
        />
      )}
      {children(query.data)}
    </>
  );
}
