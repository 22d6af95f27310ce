// Shows the home screen icon, the reminders and the cloud settings, and makes their fakes fail.
import { useStore } from 'zustand';
import AppIconImage from '../../src/components/settings/AppIconImage';
import { applySettingsChanges } from '../../src/domain/settings';
import { PanelButton, PanelChoice, PanelSection, PanelText } from './PanelParts';

function formatTime(time) {
  return time ? new Date(time).toLocaleString('en-GB') : 'none';
}

export default function SettingsSection({ preview: { adapters, fakeStore } }) {
  const { iconColor, scheduledReminders, deliveredReminders, notifierMode, cloudMode, cloudJson } =
    useStore(fakeStore);
  const deliveredReminder = deliveredReminders.at(-1);

  function switchUnitsExternally() {
    const cloudSettings = JSON.parse(cloudJson);
    const units = cloudSettings.units === 'metric' ? 'imperial' : 'metric';
    adapters.settingsSync.emitExternalChange(
      JSON.stringify(applySettingsChanges(cloudSettings, { units }, adapters.clock.getTime())),
    );
  }

  return (
    <>
      <PanelSection title={`Home screen icon: ${iconColor}`}>
        <AppIconImage iconColor={iconColor} size={44} />
      </PanelSection>
      <PanelSection title={`Pending reminders: ${scheduledReminders.length}`}>
        <PanelText>{`Next: ${formatTime(scheduledReminders[0]?.time)}`}</PanelText>
        <PanelText>{`Last delivered: ${formatTime(deliveredReminder?.time)}`}</PanelText>
        {deliveredReminder && (
          <>
            <PanelText>{`${deliveredReminder.title}\n${deliveredReminder.body}`}</PanelText>
            <PanelButton label="tap the notification" onPress={adapters.notifier.emitTap} />
          </>
        )}
      </PanelSection>
      <PanelChoice
        title="Notifier"
        values={['normal', 'failing', 'delayed']}
        selectedValue={notifierMode}
        onSelect={(mode) => fakeStore.setState({ notifierMode: mode })}
      />
      <PanelChoice
        title="Cloud storage"
        values={['normal', 'failing', 'hanging']}
        selectedValue={cloudMode}
        onSelect={(mode) => fakeStore.setState({ cloudMode: mode })}
      />
      <PanelSection title={`Cloud value: ${cloudJson ? 'stored' : 'none'}`}>
        {cloudJson && (
          <PanelButton label="switch units on another phone" onPress={switchUnitsExternally} />
        )}
      </PanelSection>
    </>
  );
}
