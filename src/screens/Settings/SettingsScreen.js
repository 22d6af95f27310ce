// Every setting, in groups. A change applies at once.
import { DeferredContent, Screen, StackHeader } from '../../components/common';
import AppIconPicker from '../../components/settings/AppIconPicker';
import ChoiceSetting from '../../components/settings/ChoiceSetting';
import GoalCards from '../../components/settings/GoalCards';
import HijriOffsetSetting from '../../components/settings/HijriOffsetSetting';
import LinkRow from '../../components/settings/LinkRow';
import RoutineGroup from '../../components/settings/RoutineGroup';
import RowGroup from '../../components/settings/RowGroup';
import ToggleSetting from '../../components/settings/ToggleSetting';
import { useLocale } from '../../context/LocaleContext';

export default function SettingsScreen() {
  const { t } = useLocale();

  return (
    <Screen header={<StackHeader title={t('common.settings')} />}>
      <GoalCards />
      <RoutineGroup />
      <RowGroup title={t('settings.groups.appearance')}>
        <AppIconPicker />
        <ChoiceSetting name="appearance" icon="contrast" iconColor="indigo" />
      </RowGroup>
      <RowGroup title={t('settings.groups.region')}>
        <ChoiceSetting name="language" icon="language" iconColor="blue" />
        <ChoiceSetting name="numberingSystem" icon="keypad" iconColor="purple" />
        <ChoiceSetting name="units" icon="speedometer" iconColor="cyan" />
        <HijriOffsetSetting />
      </RowGroup>
      <DeferredContent>
        <RowGroup title={t('settings.groups.workouts')} footnote={t('settings.sex.footnote')}>
          <ChoiceSetting name="sex" icon="barbell" iconColor="orange" />
          <ToggleSetting name="isSoundEnabled" icon="volume-medium" iconColor="blue" />
          <ToggleSetting name="isVoiceEnabled" icon="chatbubble-ellipses" iconColor="purple" />
        </RowGroup>
        <RowGroup title={t('settings.groups.data')}>
          <LinkRow
            routeName="Permissions"
            icon="key"
            iconColor="amber"
            title={t('settings.permissions.title')}
          />
          <LinkRow routeName="Backup" icon="cloud" iconColor="blue" title={t('backup.title')} />
          <LinkRow
            routeName="Privacy"
            icon="shield-checkmark"
            iconColor="green"
            title={t('settings.privacy.title')}
          />
          <LinkRow
            routeName="About"
            icon="information-circle"
            iconColor="onSurfaceVariant"
            title={t('settings.about.title')}
          />
        </RowGroup>
      </DeferredContent>
    </Screen>
  );
}
