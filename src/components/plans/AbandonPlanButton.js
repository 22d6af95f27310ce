// Abandons the active plan after a confirmation.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Button, ConfirmDialog } from '../common';

export default function AbandonPlanButton() {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const abandon = useAction(useServices().workouts.abandonPlan, { onSuccess: closeDialog });

  return (
    <>
      <Button
        variant="text"
        label={t('workouts.plan.abandon')}
        onPress={() => setIsConfirming(true)}
        testID="plan-abandon"
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="flag-outline"
          title={t('workouts.plan.abandonTitle')}
          message={t('workouts.plan.abandonMessage')}
          confirmLabel={t('workouts.plan.abandonConfirm')}
          isLoading={abandon.isPending}
          onConfirm={abandon.run}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
