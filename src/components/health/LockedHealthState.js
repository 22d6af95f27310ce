// The locked state of the health screens. HealthAccessCard names only steps, so a notice adds the rest.
import { useLocale } from '../../context/LocaleContext';
import HealthAccessCard from '../activity/HealthAccessCard';
import { Notice } from '../common';

export default function LockedHealthState({ testID }) {
  const { t } = useLocale();

  return (
    <>
      <HealthAccessCard testID={testID} />
      <Notice message={t('health.lockedNotice')} />
    </>
  );
}
