// Stands for a challenge whose target waits for a complete read of the step history.
import { useLocale } from '../../context/LocaleContext';
import { ListRow } from '../common';
import { PERIOD_STYLES } from './periodStyles';

export default function PendingChallengeRow({ period }) {
  const { t } = useLocale();
  const { icon, color } = PERIOD_STYLES[period];

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={t(`challenges.periods.${period}`)}
      subtitle={t('challenges.pending')}
    />
  );
}
