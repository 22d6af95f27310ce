// The locked state of the health screens, which names their data types instead of steps.
import { useLocale } from '../../context/LocaleContext';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import HealthAccessCard from '../activity/HealthAccessCard';

export default function LockedHealthState({ testID }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const permissionTexts = {
    title: t('health.locked.title'),
    message: t('health.locked.message', { storeName }),
    instruction: t('health.locked.instruction'),
  };

  return <HealthAccessCard permissionTexts={permissionTexts} testID={testID} />;
}
