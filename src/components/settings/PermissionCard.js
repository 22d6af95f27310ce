// One element of usePermissions: its purpose, its state and the action that the state allows.
import { useLocale } from '../../context/LocaleContext';
import { useAction } from '../../hooks/useAction';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { AppText, Button, Card, CardHeader, Chip } from '../common';

const HEADER_ICONS = {
  health: { icon: 'heart', iconColor: 'red' },
  motion: { icon: 'walk', iconColor: 'green' },
  location: { icon: 'location', iconColor: 'blue' },
  notifications: { icon: 'notifications', iconColor: 'amber' },
};

const RESTRICTED_STATE = {
  chip: { icon: 'alert-circle', color: 'amber' },
  labelKey: 'common.openSettings',
  actionName: 'openSettings',
};

const PRESENTATION_BY_STATE = {
  granted: {
    chip: { icon: 'checkmark-circle', color: 'green' },
    labelKey: 'settings.permissions.manage',
    actionName: 'openSettings',
  },
  denied: { ...RESTRICTED_STATE, chip: { icon: 'close-circle', color: 'red' } },
  approximate: RESTRICTED_STATE,
  servicesOff: RESTRICTED_STATE,
  providerMissing: { ...RESTRICTED_STATE, labelKey: 'settings.permissions.install' },
  notRequested: { labelKey: 'settings.permissions.allow', actionName: 'requestPermission' },
  error: { labelKey: 'common.retry', actionName: 'refreshState' },
  unavailable: {},
  checking: {},
};

export default function PermissionCard({ permission }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const { name, state } = permission;
  const { chip, labelKey, actionName } = PRESENTATION_BY_STATE[state];
  const title = t(`settings.permissions.${name}.title`, { storeName });
  const action = useAction(permission[actionName]);

  return (
    <Card testID={`permission-${name}`}>
      <CardHeader {...HEADER_ICONS[name]} title={title}>
        <Chip {...chip} label={t(`settings.permissions.states.${state}`)} />
      </CardHeader>
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`settings.permissions.${name}.purpose`)}
      </AppText>
      {actionName && (
        <Button
          isCompact
          variant={state === 'notRequested' ? 'primary' : 'secondary'}
          label={t(labelKey)}
          aria-label={t('common.labelledValue', { label: t(labelKey), value: title })}
          isLoading={action.isPending}
          onPress={action.run}
        />
      )}
    </Card>
  );
}
