// Explains a health store without steps and a pedometer without permission.
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useActivityHistory, useMotionPermissionState } from '../../hooks/useActivity';
import { Notice } from '../common';

export default function SourceNotices() {
  const { t } = useLocale();
  const { activity, adapters } = useServices();
  const hasStepSource = useActivityHistory((history) => history.hasStepSource);
  const motionState = useMotionPermissionState();
  const openHealthSettings = useAction(adapters.healthStore.openSettings);
  const enableMotion = useAction(
    motionState === 'denied'
      ? adapters.systemSettings.openAppSettings
      : activity.requestMotionAccess,
  );

  return (
    <>
      {!hasStepSource && (
        <Notice
          icon="heart-outline"
          message={t(`healthAccess.noSource.${adapters.healthStore.provider}`)}
          actionLabel={t('healthAccess.openHealthSettings')}
          onAction={openHealthSettings.run}
        />
      )}
      {(motionState === 'denied' || motionState === 'notRequested') && (
        <Notice
          icon="walk"
          message={t('healthAccess.motionOff')}
          actionLabel={t('healthAccess.enableMotion')}
          onAction={enableMotion.run}
        />
      )}
    </>
  );
}
