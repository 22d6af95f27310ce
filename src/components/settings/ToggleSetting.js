// The boolean setting `name` as a switch.
import { useLocale } from '../../context/LocaleContext';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { ToggleRow } from '../common';

export default function ToggleSetting({ name, ...rowProps }) {
  const { t } = useLocale();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();

  return (
    <ToggleRow
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.subtitle`)}
      isOn={settings[name]}
      onChange={(isOn) => updateSettings.run({ [name]: isOn })}
      testID={`setting-${name}`}
      {...rowProps}
    />
  );
}
