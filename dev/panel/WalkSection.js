// Advances the simulated walk and degrades its location.
import { useStore } from 'zustand';
import { DEFAULT_ACCURACY_M } from '../fakes/fakeLocationTracker';
import { PanelButton, PanelChoice, PanelSection, PanelText } from './PanelParts';

const DISTANCES_M = [100, 400, 1000];
const STEPS_PER_METRE = 1.38;
const ACCURACIES_M = { strong: DEFAULT_ACCURACY_M, fair: 20, weak: 65 };
const LOCATION_STATES = ['granted', 'approximate', 'servicesOff'];

export default function WalkSection({ preview: { adapters, controls, fakeStore } }) {
  const isTracking = useStore(fakeStore, (state) => state.isTrackingLocation);
  const accuracyM = useStore(fakeStore, (state) => state.simulatedAccuracyM ?? DEFAULT_ACCURACY_M);
  const locationState = useStore(fakeStore, (state) => state.permissions.location);

  function skipDistance(distanceM) {
    adapters.locationTracker.skipDistance(distanceM);
    controls.emitSteps(Math.round(distanceM * STEPS_PER_METRE));
  }

  return (
    <>
      <PanelSection title="GPS walk">
        {isTracking ? (
          DISTANCES_M.map((distanceM) => (
            <PanelButton
              key={distanceM}
              label={`+${distanceM} m`}
              onPress={() => skipDistance(distanceM)}
            />
          ))
        ) : (
          <PanelText>Location updates are off.</PanelText>
        )}
      </PanelSection>
      <PanelChoice
        title="GPS signal"
        values={Object.keys(ACCURACIES_M)}
        selectedValue={Object.keys(ACCURACIES_M).find((name) => ACCURACIES_M[name] === accuracyM)}
        onSelect={(name) => fakeStore.setState({ simulatedAccuracyM: ACCURACIES_M[name] })}
      />
      <PanelChoice
        title="Location services"
        values={LOCATION_STATES}
        selectedValue={locationState}
        onSelect={(state) => {
          controls.setPermission('location', state);
          controls.reopenApp();
        }}
      />
    </>
  );
}
