// Explains why reminders cannot be scheduled and opens the system settings.
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Button, Card, CardHeader, InstructionList } from '../common';

const INSTRUCTION_NAMES = ['open', 'allow', 'return'];

export default function NotificationsDeniedCard() {
  const { t } = useLocale();
  const openAppSettings = useAction(useServices().adapters.systemSettings.openAppSettings);

  return (
    <Card testID="reminders-denied">
      <CardHeader icon="lock-closed" iconColor="amber" title={t('reminders.denied.title')} />
      <InstructionList
        instructions={INSTRUCTION_NAMES.map((name) => t(`reminders.denied.${name}`))}
      />
      <Button label={t('common.openSettings')} onPress={openAppSettings.run} />
    </Card>
  );
}
