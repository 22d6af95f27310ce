// A badge's criteria, then each date earned or the progress so far.
import { useLocale } from '../../context/LocaleContext';
import { findNextSeason } from '../../domain/badges/seasons';
import { useProgress } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import { AppText, Card, Divider, ListRow } from '../common';
import BadgeProgress from './BadgeProgress';
import { formatAwardTitle, formatBadgeCriteria } from './badgeText';

function FactRow(rowProps) {
  return (
    <>
      <Divider />
      <ListRow {...rowProps} />
    </>
  );
}

function CurrentRecordRow() {
  const { t, formatFullDate } = useLocale();
  const bestDaySteps = useProgress((progress) => progress.bestDaySteps);
  const bestDayDate = useProgress((progress) => progress.bestDayDate);
  if (!bestDayDate) return null;

  return (
    <FactRow
      icon="trending-up"
      iconColor="red"
      title={t('badges.detail.currentRecord')}
      value={t('common.steps', { count: bestDaySteps })}
      subtitle={formatFullDate(bestDayDate)}
    />
  );
}

function NextSeasonRow({ badgeKey, awards }) {
  const locale = useLocale();
  const today = useToday();
  const season = findNextSeason(badgeKey, {
    today,
    offsetDays: useSettings().hijriOffsetDays,
    earnedYears: awards.map(({ hijriYear }) => hijriYear),
  });

  return (
    <FactRow
      icon="calendar"
      iconColor="amber"
      title={formatAwardTitle(season, locale)}
      subtitle={
        season.startDate <= today
          ? locale.t('badges.detail.availableToday')
          : locale.t('badges.detail.availableOn', { date: locale.formatFullDate(season.startDate) })
      }
    />
  );
}

/** `awards` are those of `badge`, newest first. */
export default function BadgeFacts({ badge, awards }) {
  const locale = useLocale();

  return (
    <Card>
      <AppText>{formatBadgeCriteria(badge, locale)}</AppText>
      {awards.length === 0 && <BadgeProgress badge={badge} />}
      {badge.kind === 'seasonal' && <NextSeasonRow badgeKey={badge.key} awards={awards} />}
      {awards.map((award) => (
        <FactRow
          key={award.id}
          icon="checkmark-circle"
          title={
            award.hijriYear ? formatAwardTitle(award, locale) : locale.t('badges.detail.earned')
          }
          value={locale.formatFullDate(award.date)}
        />
      ))}
      {badge.kind === 'record' && <CurrentRecordRow />}
    </Card>
  );
}
