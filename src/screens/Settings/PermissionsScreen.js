// The state of each permission.
import { Notice, Screen, StackHeader } from '../../components/common';
import PermissionCard from '../../components/settings/PermissionCard';
import { useLocale } from '../../context/LocaleContext';
import { usePermissions } from '../../hooks/usePermissions';

export default function PermissionsScreen() {
  const { t } = useLocale();
  const permissions = usePermissions();

  return (
    <Screen header={<StackHeader title={t('settings.permissions.title')} />}>
      {permissions.map((permission) => (
        <PermissionCard key={permission.name} permission={permission} />
      ))}
      <Notice icon="shield-checkmark-outline" message={t('settings.permissions.footnote')} />
    </Screen>
  );
}
