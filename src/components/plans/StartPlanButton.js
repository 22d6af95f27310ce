// Starts a plan. It asks first when that would abandon `activeEnrollment`.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import { findPlan } from '../../domain/workouts/plans';
import { useAction } from '../../hooks/useAction';
import { Button, ConfirmDialog } from '../common';

export default function StartPlanButton({ planKey, isRepeat, activeEnrollment }) {
  const { t, language } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const start = useAction(useServices().workouts.startPlan, { onSuccess: closeDialog });

  return (
    <>
      <Button
        icon="flag"
        label={t(isRepeat ? 'workouts.plan.restart' : 'workouts.plan.start')}
        isLoading={start.isPending}
        onPress={() => (activeEnrollment ? setIsConfirming(true) : start.run(planKey))}
        testID="plan-start"
      />
      {isConfirming && (
        <ConfirmDialog
          icon="swap-horizontal"
          title={t('workouts.plan.switchTitle')}
          message={t('workouts.plan.switchMessage', {
            name: getLocalizedField(findPlan(activeEnrollment.planKey), 'name', language),
          })}
          confirmLabel={t('workouts.plan.switchConfirm')}
          isLoading={start.isPending}
          onConfirm={() => start.run(planKey)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
