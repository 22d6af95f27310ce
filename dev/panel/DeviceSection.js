// Moves the clock and sets the permissions and the health store's behaviour.
import { add } from 'date-fns/add';
import { useStore } from 'zustand';
import { PanelButton, PanelChoice, PanelSection } from './PanelParts';

const CLOCK_STEPS = {
  '+1 minute': { minutes: 1 },
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
  '+1 week': { weeks: 1 },
};
const PERMISSION_STATES = ['granted', 'denied', 'notRequested'];
const EXTRA_PERMISSION_STATES = { health: ['providerMissing'] };
const HEALTH_STORE_MODES = ['normal', 'slow', 'hanging', 'failing'];

export default function DeviceSection({ preview: { adapters, controls, fakeStore, services } }) {
  const permissions = useStore(fakeStore, (state) => state.permissions);
  const healthStoreMode = useStore(fakeStore, (state) => state.healthStoreMode);
  const minuteStartMs = useStore(services.lifecycle.store, (state) => state.minuteStartMs);

  return (
    <>
      <PanelSection title={`Clock: ${new Date(minuteStartMs).toLocaleString('en-GB')}`}>
        {Object.entries(CLOCK_STEPS).map(([label, duration]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => controls.setTime(add(adapters.clock.getTime(), duration))}
          />
        ))}
        <PanelButton label="leave and return" onPress={controls.reopenApp} />
      </PanelSection>
      {Object.entries(permissions).map(([name, permissionState]) => (
        <PanelChoice
          key={name}
          title={`Permission: ${name}`}
          values={[...PERMISSION_STATES, ...(EXTRA_PERMISSION_STATES[name] ?? [])]}
          selectedValue={permissionState}
          onSelect={(value) => {
            controls.setPermission(name, value);
            controls.reopenApp();
          }}
        />
      ))}
      <PanelChoice
        title="Health store"
        values={HEALTH_STORE_MODES}
        selectedValue={healthStoreMode}
        onSelect={controls.setHealthStoreMode}
      />
    </>
  );
}
