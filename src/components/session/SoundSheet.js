// The tone and voice settings, reachable without leaving the session.
import { useLocale } from '../../context/LocaleContext';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Sheet, ToggleRow } from '../common';

export default function SoundSheet({ onClose }) {
  const { t } = useLocale();
  const settings = useSettings();
  const update = useSettingsUpdate();

  return (
    <Sheet title={t('session.sound.title')} onClose={onClose}>
      <ToggleRow
        icon="notifications"
        title={t('session.sound.tones')}
        subtitle={t('session.sound.tonesDetail')}
        isOn={settings.isSoundEnabled}
        onChange={(isSoundEnabled) => update.run({ isSoundEnabled })}
      />
      <ToggleRow
        icon="megaphone"
        title={t('session.sound.voice')}
        subtitle={t('session.sound.voiceDetail')}
        isOn={settings.isVoiceEnabled}
        onChange={(isVoiceEnabled) => update.run({ isVoiceEnabled })}
      />
    </Sheet>
  );
}
