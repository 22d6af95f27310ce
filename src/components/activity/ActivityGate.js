// Shows `children` once step data is available, and otherwise the loading, locked or error state.
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useActivityState } from '../../hooks/useActivity';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { Card, ErrorState, LoadingState } from '../common';
import HealthAccessCard from './HealthAccessCard';
import SyncNotice from './SyncNotice';

export default function ActivityGate({ skeleton, lockedTestID, children }) {
  const { t } = useLocale();
  const { activity } = useServices();
  const storeName = useHealthStoreName();

  switch (useActivityState()) {
    case 'loading':
      return <LoadingState onRetry={activity.refreshActivity}>{skeleton}</LoadingState>;
    case 'locked':
      return <HealthAccessCard testID={lockedTestID} />;
    case 'error':
      return (
        <Card>
          <ErrorState
            title={t('healthAccess.unreadable.title')}
            message={t('healthAccess.unreadable.message', { storeName })}
            onRetry={activity.refreshActivity}
          />
        </Card>
      );
    default:
      return (
        <>
          <SyncNotice />
          {children}
        </>
      );
  }
}
