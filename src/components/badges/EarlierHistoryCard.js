// Offers to extend streaks and badges over the steps from before installDate.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useToast } from '../../context/ToastContext';
import { useProgress } from '../../hooks/useActivity';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Card, ConfirmDialog, ListRow } from '../common';

export default function EarlierHistoryCard({ style }) {
  const { t, formatFullDate } = useLocale();
  const showToast = useToast();
  const { installDate, isEarlierHistoryCounted } = useSettings();
  const firstStepDate = useProgress((progress) => progress.firstStepDate);
  const [isConfirming, setIsConfirming] = useState(false);
  const settingsUpdate = useSettingsUpdate({
    onSuccess: () => showToast(t('badges.earlierHistory.counted')),
  });
  if (isEarlierHistoryCounted || !firstStepDate || firstStepDate >= installDate) return null;

  return (
    <Card style={style}>
      <ListRow
        icon="time"
        iconColor="purple"
        title={t('badges.earlierHistory.title')}
        subtitle={t('badges.earlierHistory.subtitle', { date: formatFullDate(firstStepDate) })}
        onPress={() => setIsConfirming(true)}
        testID="count-earlier-history"
      />
      {isConfirming && (
        <ConfirmDialog
          icon="time"
          title={t('badges.earlierHistory.question')}
          message={t('badges.earlierHistory.message')}
          confirmLabel={t('badges.earlierHistory.confirm')}
          isLoading={settingsUpdate.isPending}
          onConfirm={() => settingsUpdate.run({ isEarlierHistoryCounted: true })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
