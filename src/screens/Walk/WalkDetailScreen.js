// One saved walk. Its figures come from SQLite and its route from the health store.
import { QueryContent, Screen, SkeletonBlock, StackHeader } from '../../components/common';
import HealthWriteNotice from '../../components/healthWrites/HealthWriteNotice';
import { FINISHED_ROUTE_HEIGHT } from '../../components/walk/FinishedRoute';
import StoredRoute from '../../components/walk/StoredRoute';
import WalkHeader from '../../components/walk/WalkHeader';
import WalkReport from '../../components/walk/WalkReport';
import { useLocale } from '../../context/LocaleContext';
import { useHealthWriteState } from '../../hooks/useHealthWriteState';
import { useWalkLog } from '../../hooks/useWalk';

const TOTALS_HEIGHT = 230;

export default function WalkDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useLocale();
  const query = useWalkLog(id);
  const isWritePending = useHealthWriteState(id) !== 'saved';

  const header = query.data ? (
    <WalkHeader walkLog={query.data} onBack={navigation.goBack} />
  ) : (
    <StackHeader title={t('walk.past.title')} />
  );
  const skeleton = [FINISHED_ROUTE_HEIGHT, TOTALS_HEIGHT].map((height) => (
    <SkeletonBlock key={height} height={height} radius="card" />
  ));

  return (
    <Screen header={header}>
      <QueryContent query={query} skeleton={skeleton}>
        {(walkLog) => (
          <>
            {walkLog.distanceM > 0 && <StoredRoute walkLog={walkLog} />}
            <WalkReport walkLog={walkLog}>
              {isWritePending && <HealthWriteNotice id={id} />}
            </WalkReport>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
