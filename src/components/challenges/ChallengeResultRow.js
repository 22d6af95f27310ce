// A finished challenge: its dates, steps, target and result.
import { memo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import MiniRing from '../charts/MiniRing';
import { AppText, Card, Icon, ListRow } from '../common';

function formatPeriod({ period, startDate, endDate }, locale) {
  if (period === 'month') return locale.formatMonthYear(startDate);
  return locale.t('challenges.dateRange', {
    startDate: locale.formatDayMonth(startDate, 'abbreviated'),
    endDate: `${locale.formatDayMonth(endDate, 'abbreviated')} ${locale.formatYear(endDate)}`,
  });
}

export default memo(function ChallengeResultRow({ challenge }) {
  const locale = useLocale();
  const { t, formatPercent } = locale;
  const { state, progressSteps, targetSteps } = challenge;
  const isWon = state === 'won';

  const ring = (
    <MiniRing
      size={48}
      progress={progressSteps / targetSteps}
      color={isWon ? 'green' : 'onSurfaceVariant'}
    >
      {isWon ? (
        <Icon name="trophy" color="green" />
      ) : (
        <AppText variant="label" color="onSurfaceVariant" isFixedSize>
          {formatPercent(Math.floor((progressSteps * 100) / targetSteps))}
        </AppText>
      )}
    </MiniRing>
  );

  return (
    <Card accessible testID="challenge-result">
      <ListRow
        leading={ring}
        title={formatPeriod(challenge, locale)}
        value={t(`challenges.results.${state}`)}
        subtitle={t('challenges.results.steps', { steps: progressSteps, target: targetSteps })}
      />
    </Card>
  );
});
