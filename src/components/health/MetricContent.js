// Picks the state of one metric's query: skeleton, error, missing permission or `children(data)`.
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSampleRefresh } from '../../hooks/useHealth';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { LoadingState, Notice, SkeletonBlock } from '../common';
import MetricState from './MetricState';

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
      <MetricState
        icon="alert-circle"
        color="red"
        title={t(`health.${metric}.error`)}
        message={t('health.errorMessage', { storeName })}
        actions={[{ label: t('common.retry'), onPress: restartRead }]}
      />
    );
  }
  if (query.data === null) {
    return (
      <MetricState
        icon="lock-closed"
        color={HEALTH_METRICS[metric].color}
        title={t('health.permissionTitle')}
        message={t(`health.${metric}.permission`, { storeName })}
        actions={[{ label: t('common.openSettings'), onPress: openSettings.run }]}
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
