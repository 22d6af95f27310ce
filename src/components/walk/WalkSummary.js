// The walk that has just been saved.
import { useEffect } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { Button, Screen } from '../common';
import HealthWriteNotice from '../healthWrites/HealthWriteNotice';
import FinishedRoute from './FinishedRoute';
import WalkHeader from './WalkHeader';
import WalkReport from './WalkReport';

export default function WalkSummary({ summary: { walkLog, polyline }, onClose }) {
  const { t } = useLocale();
  const { dismissSummary } = useServices().walk;
  const guardProps = useDoubleTapGuard();
  useEffect(() => dismissSummary, [dismissSummary]);

  return (
    <Screen
      header={
        <WalkHeader
          walkLog={walkLog}
          backIcon="close"
          backLabel={t('common.close')}
          onBack={onClose}
        />
      }
      footer={
        <Button label={t('common.done')} onPress={onClose} testID="walk-done" {...guardProps} />
      }
    >
      {polyline.bounds && <FinishedRoute polyline={polyline} />}
      <WalkReport walkLog={walkLog}>
        <HealthWriteNotice id={walkLog.id} />
      </WalkReport>
    </Screen>
  );
}
