// Reads the route of a past walk from the health store.
import { useLocale } from '../../context/LocaleContext';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useWalkPolyline } from '../../hooks/useWalk';
import { LoadingState, Notice, SkeletonBlock } from '../common';
import FinishedRoute, { FINISHED_ROUTE_HEIGHT } from './FinishedRoute';

export default function StoredRoute({ walkLog }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const { data: polyline, isError, isFetching, refetch } = useWalkPolyline(walkLog);

  if (polyline?.bounds) return <FinishedRoute polyline={polyline} />;
  if (isFetching) {
    return (
      <LoadingState>
        <SkeletonBlock height={FINISHED_ROUTE_HEIGHT} radius="card" />
      </LoadingState>
    );
  }
  return (
    <Notice
      icon="map-outline"
      color={isError ? 'amber' : 'blue'}
      message={t(isError ? 'walk.route.error' : 'walk.route.missing', { storeName })}
      actionLabel={t('common.retry')}
      onAction={() => refetch()}
      testID="walk-route-missing"
    />
  );
}
