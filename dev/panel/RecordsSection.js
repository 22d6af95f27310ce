// Shows what the fakes have received.
import { useStore } from 'zustand';
import { PanelSection, PanelText } from './PanelParts';

export default function RecordsSection({ preview }) {
  const state = useStore(preview.fakeStore);
  const lines = {
    'Health store calls': state.healthCallCount,
    'Workout samples': state.workoutSamples.length,
    'Weight samples': state.weightSamples.length,
    'Latest cue': state.cues.at(-1),
    'Latest system page': state.openedPages.at(-1),
    'Latest logged error': state.loggedErrors.at(-1),
  };

  return (
    <PanelSection title="Received by the fakes">
      {Object.entries(lines).map(([label, value]) => (
        <PanelText key={label}>{`${label}: ${value ?? 'none'}`}</PanelText>
      ))}
    </PanelSection>
  );
}
