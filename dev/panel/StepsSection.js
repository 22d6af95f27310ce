// Adds steps to the pedometer or the health store.
import { useStore } from 'zustand';
import { PanelButton, PanelSection } from './PanelParts';

const STEP_COUNTS = [10, 150, 1000, 5000];
const STEP_DURATION_MS = 550;

export default function StepsSection({ preview: { adapters, controls, fakeStore } }) {
  const isWalking = useStore(fakeStore, (state) => state.isWalking);

  function addStoredSteps(count) {
    const endTime = adapters.clock.getTime().getTime();
    controls.addStepSamples([{ startTime: endTime - count * STEP_DURATION_MS, endTime, count }]);
    controls.reopenApp();
  }

  return (
    <>
      <PanelSection title="Pedometer steps">
        {STEP_COUNTS.map((count) => (
          <PanelButton key={count} label={`+${count}`} onPress={() => controls.emitSteps(count)} />
        ))}
        <PanelButton
          label="keep walking"
          isSelected={isWalking}
          onPress={() => fakeStore.setState({ isWalking: !isWalking })}
        />
      </PanelSection>
      <PanelSection title="Health store steps">
        {STEP_COUNTS.map((count) => (
          <PanelButton key={count} label={`+${count}`} onPress={() => addStoredSteps(count)} />
        ))}
      </PanelSection>
    </>
  );
}
