import fc from 'fast-check';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { addDaysToDate, listDates } from '../../../domain/dates';
import { getStepGoal } from '../../../domain/goals';

const OPTIONS = { stepGoal: 5000, startHour: 20, endHour: 1 };
const PERIOD = { hijriYear: 1448, startDate: '2027-02-08', endDate: '2027-03-08', ...OPTIONS };

function startOnDate(date, settings = { ramadanPeriods: [PERIOD] }) {
  return startServices({ startTime: `${date}T12:00:00`, settings });
}

function getPeriods(services) {
  return services.settings.getSettings().ramadanPeriods;
}

function listGoals(services, dates) {
  return dates.map((date) => getStepGoal(services.settings.getSettings(), date));
}

async function setOffset(services, hijriOffsetDays) {
  await services.settings.updateSettings({ hijriOffsetDays });
  await advanceClock();
}

describe('enableMode', () => {
  test('applies the goal from the first day of Ramadan until Eid', async () => {
    const { services } = await startOnDate('2027-02-01', {});

    await services.ramadan.enableMode(OPTIONS);

    expect(listGoals(services, ['2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09'])).toEqual([
      8000, 5000, 5000, 8000,
    ]);
  });

  test('starts today in the middle of the month', async () => {
    const { services } = await startOnDate('2027-02-20', {});

    await services.ramadan.enableMode(OPTIONS);

    expect(listGoals(services, ['2027-02-19', '2027-02-20'])).toEqual([8000, 5000]);
  });

  test('changes the goal from today only', async () => {
    const { services } = await startOnDate('2027-02-20');

    await services.ramadan.enableMode({ ...OPTIONS, stepGoal: 7000 });

    expect(listGoals(services, ['2027-02-19', '2027-02-20'])).toEqual([5000, 7000]);
  });

  test('restores one period when a change is reverted on the same day', async () => {
    const { services } = await startOnDate('2027-02-20');

    await services.ramadan.enableMode({ ...OPTIONS, stepGoal: null });
    await services.ramadan.enableMode(OPTIONS);

    expect(getPeriods(services)).toEqual([PERIOD]);
  });
});

describe('disableMode', () => {
  test('restores the usual goal from today only', async () => {
    const { services } = await startOnDate('2027-02-20');

    await services.ramadan.disableMode();

    expect(listGoals(services, ['2027-02-19', '2027-02-20'])).toEqual([5000, 8000]);
  });

  test('deletes a period that has not started', async () => {
    const { services } = await startOnDate('2027-02-05');

    await services.ramadan.disableMode();

    expect(getPeriods(services)).toEqual([]);
  });

  test('keeps the offer when it is called before the season', async () => {
    const { services } = await startOnDate('2027-01-31');

    await services.ramadan.disableMode();

    expect(services.ramadan.store.getState().dismissedHijriYear).toBeNull();
  });

  test('keeps the offer dismissed after a restart', async () => {
    const device = await startOnDate('2027-02-20');
    await device.services.ramadan.disableMode();

    const { services } = await restartServices(device);

    expect(services.ramadan.store.getState().dismissedHijriYear).toBe(1448);
  });
});

describe('a changed hijriOffsetDays', () => {
  test.each([
    ['both ends of a future period', '2027-02-05', -1, '2027-02-09', '2027-03-09'],
    ['only the end of a started period', '2027-02-20', -1, '2027-02-08', '2027-03-09'],
    ['the start no earlier than today', '2027-02-07', 2, '2027-02-07', '2027-03-06'],
    ['the end no earlier than yesterday', '2027-03-08', 2, '2027-02-08', '2027-03-07'],
    ['neither end of a finished period', '2027-03-20', -1, '2027-02-08', '2027-03-08'],
  ])('moves %s', async (_, today, offsetDays, startDate, endDate) => {
    const { services } = await startOnDate(today);

    await setOffset(services, offsetDays);

    expect(getPeriods(services)).toEqual([{ ...PERIOD, startDate, endDate }]);
  });

  test('is applied at launch when the process ended first', async () => {
    const { services } = await startOnDate('2027-02-05', {
      ramadanPeriods: [PERIOD],
      hijriOffsetDays: -1,
    });

    expect(getPeriods(services)[0].startDate).toBe('2027-02-09');
  });
});

test('no sequence of changes alters the goal of a past date', async () => {
  const changeArbitrary = fc.record({
    elapsedDayCount: fc.nat(9),
    applyChange: fc.constantFrom(
      (services) => services.ramadan.enableMode(OPTIONS),
      (services) => services.ramadan.enableMode({ ...OPTIONS, stepGoal: 3000 }),
      (services) => services.ramadan.disableMode(),
      (services) => setOffset(services, -2),
      (services) => setOffset(services, 2),
    ),
  });

  async function checkChanges(changes) {
    let today = '2027-02-03';
    const { services, controls } = await startOnDate(today);
    for (const { elapsedDayCount, applyChange } of changes) {
      today = addDaysToDate(today, elapsedDayCount);
      controls.setTime(`${today}T12:00:00`);
      const pastDates = listDates({ startDate: '2027-02-01', endDate: addDaysToDate(today, -1) });
      const expectedGoals = listGoals(services, pastDates);

      await applyChange(services);

      expect(listGoals(services, pastDates)).toEqual(expectedGoals);
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { minLength: 4, maxLength: 8 }), checkChanges),
    { seed: 1448, numRuns: 15 },
  );
});
