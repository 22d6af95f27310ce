// Says why a weight write failed and, when access is the reason, offers the action that grants it.
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useActivityStatus } from '../../hooks/useActivity';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { Notice } from '../common';

/** `failure` is that of useWeightWrites. */
export default function WriteFailureNotice({ failure }) {
  const { t } = useLocale();
  const { activity, adapters } = useServices();
  const storeName = useHealthStoreName();
  const accessState = useActivityStatus((status) => status.accessState);
  const isSetUp = accessState !== 'providerMissing' && accessState !== 'notRequested';
  const accessProblem = isSetUp ? 'denied' : accessState;
  const grantAccess = useAction(
    {
      providerMissing: adapters.healthStore.openProviderListing,
      notRequested: activity.requestHealthAccess,
      denied: adapters.healthStore.openSettings,
    }[accessProblem],
  );
  const reason = accessState === 'providerMissing' ? accessState : failure;

  return (
    <View role="alert" aria-live="assertive">
      <Notice
        icon="alert-circle"
        color="red"
        message={t(`weight.entry.${reason}`, { storeName })}
        actionLabel={t(`healthAccess.${accessProblem}.action`)}
        onAction={failure === 'refused' || !isSetUp ? grantAccess.run : undefined}
      />
    </View>
  );
}
