import fc from 'fast-check';
import { addDaysToDate } from '../../src/domain/dates';
import { listBadgeAwards } from '../../src/storage/badgeAwardRepository';
import { listChallenges } from '../../src/storage/challengeRepository';
import { advanceClock, restartServices, startServices } from '../startServices';
import { createSamplesByDate } from '../stepSamples';

// The generated days cross a month boundary, the start of Ramadan and the 30 days of a routine sync.
const INSTALL_DATE = '2027-01-27';
const PROPERTY_OPTIONS = { seed: 1448, numRuns: 5 };
const dailyStepsArbitrary = fc.array(
  fc.oneof(
    fc.nat(3000),
    fc.integer({ min: 7000, max: 12000 }),
    fc.integer({ min: 8000, max: 30000 }),
  ),
  { minLength: 35, maxLength: 45 },
);

function installApp() {
  return startServices({ startTime: `${INSTALL_DATE}T07:00:00` });
}

function addDaySamples({ controls }, dayIndex, steps) {
  controls.addStepSamples(createSamplesByDate({ [addDaysToDate(INSTALL_DATE, dayIndex)]: steps }));
}

/** Moves the clock to the morning of the day, which starts a sync, and dismisses its celebrations. */
async function syncOnDay({ controls, services: { celebrations } }, dayIndex) {
  controls.setTime(`${addDaysToDate(INSTALL_DATE, dayIndex)}T07:00:00`);
  await advanceClock();
  celebrations.store.getState().queue.forEach(celebrations.dismissCelebration);
}

async function syncAfterAbsence(dailySteps) {
  const device = await installApp();
  dailySteps.forEach((steps, dayIndex) => addDaySamples(device, dayIndex, steps));
  await syncOnDay(device, dailySteps.length);
  return device;
}

async function readProgressState({ services }) {
  return {
    progress: services.activity.todayStore.getState().progress,
    awards: await listBadgeAwards(services.database),
    challenges: await listChallenges(services.database),
  };
}

test('a repeated sync changes no streak, level, award or challenge', async () => {
  const property = fc.asyncProperty(dailyStepsArbitrary, async (dailySteps) => {
    const device = await syncAfterAbsence(dailySteps);
    const firstState = await readProgressState(device);

    const secondState = await readProgressState(await restartServices(device));

    expect(firstState.awards).not.toEqual([]);
    expect(secondState).toEqual(firstState);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('one sync after a long absence equals a sync every day', async () => {
  const property = fc.asyncProperty(dailyStepsArbitrary, async (dailySteps) => {
    const absenceState = await readProgressState(await syncAfterAbsence(dailySteps));

    const device = await installApp();
    for (const [dayIndex, steps] of dailySteps.entries()) {
      addDaySamples(device, dayIndex, steps);
      await syncOnDay(device, dayIndex + 1);
    }

    expect(await readProgressState(device)).toEqual(absenceState);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
