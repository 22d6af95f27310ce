import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  dismissCelebrations,
  enterText,
  performAction,
  pressControl,
  pressTestId,
  renderApp,
} from '../../../../test/renderApp';
import { createDailySamples, createSamplesByDate } from '../../../../test/stepSamples';

const WEEK_START_SAMPLES = [
  ...createDailySamples('2026-12-26', '2027-01-01', 1000),
  ...createSamplesByDate({ '2027-01-02': 9000 }),
];

async function openHistory(scenario, ...testIDs) {
  const device = await renderApp(scenario);
  await dismissCelebrations();
  for (const testID of ['open-history', ...testIDs]) await pressTestId(testID);
  return device;
}

describe('History', () => {
  test('a week runs from Saturday to Friday across the new year', async () => {
    await openHistory({ stepSamples: WEEK_START_SAMPLES }, 'period-previous');
    expect(screen.getByTestId('history-total')).toHaveTextContent('9,000');

    await pressTestId('period-previous');

    expect(screen.getByTestId('history-total')).toHaveTextContent('7,000');
  });

  test('shows the change from the previous period', async () => {
    await openHistory({ stepSamples: WEEK_START_SAMPLES }, 'period-previous');

    expect(screen.getByText(/29%. above the previous week’s average/)).toBeVisible();
  });

  test('adds live steps to the total', async () => {
    const { controls } = await openHistory({
      stepSamples: createSamplesByDate({ '2027-01-12': 1000 }),
    });

    await performAction(() => controls.emitSteps(40));

    expect(screen.getByTestId('history-total')).toHaveTextContent('1,040');
  });

  test('a selected bar of the year opens its month', async () => {
    await openHistory({ stepSamples: WEEK_START_SAMPLES }, 'history-year', 'period-previous');

    await pressControl('December 2026: 6,000 steps');
    await pressTestId('history-readout');

    expect(within(screen.getByTestId('history-calendar')).getByText('December 2026')).toBeVisible();
  });

  test('a calendar day opens Day Detail', async () => {
    await openHistory({ stepSamples: WEEK_START_SAMPLES });

    await pressControl('1 January, 1,000 steps');

    expect(screen.getByText('Friday 1 January 2027')).toBeVisible();
  });

  test('explains a period without steps', async () => {
    await openHistory();

    expect(screen.getByText('No steps in this period')).toBeVisible();
  });

  test('rest days stay reachable while health access is denied', async () => {
    await openHistory({ permissions: { health: 'denied' } }, 'history-rest-days');

    expect(screen.getByText('Days marked: 0 of 30')).toBeVisible();
  });
});

describe('rest days', () => {
  test('marking yesterday restores the streak', async () => {
    await openHistory(
      {
        installDate: '2027-01-10',
        stepSamples: createDailySamples('2027-01-10', '2027-01-11', 8000),
      },
      'history-rest-days',
    );

    await pressControl('Tuesday 12 January', 'checkbox');
    await pressTestId('header-back');
    await pressTestId('header-back');

    expect(screen.getByTestId('today-streak')).toHaveTextContent('2-day streak');
  });

  test('stores both of two taps that overlap one write', async () => {
    await openHistory({}, 'history-rest-days');

    await performAction(() => {
      fireEvent.press(screen.getByTestId('rest-day-2027-01-20'));
      fireEvent.press(screen.getByTestId('rest-day-2027-01-21'));
    });

    expect(screen.getByText('Days marked: 2 of 30')).toBeVisible();
  });

  test('explains the limit of 30 days', async () => {
    const restDates = Array.from({ length: 20 }, (_, index) => `2027-03-${index + 10}`);
    await openHistory({ settings: { restDates } }, 'history-rest-days');

    await pressTestId('rest-preset-14');

    expect(screen.getByText('You can mark up to 30 days at a time.')).toBeOnTheScreen();
  });
});

describe('Ramadan mode', () => {
  const RAMADAN_SCENARIO = { startTime: '2027-02-10T18:30:00' };

  async function submitGoal(goalText) {
    await pressTestId('ramadan-offer-accept');
    await pressTestId('ramadan-goal-toggle');
    await enterText('Daily step goal', goalText);
    await pressTestId('ramadan-save');
  }

  test('accepting the offer puts its goal and calendar on Today', async () => {
    await renderApp(RAMADAN_SCENARIO);

    await submitGoal('٥٬٠٠٠');
    await pressTestId('header-back');

    expect(screen.getByText('of 5,000 steps')).toBeVisible();
    expect(within(screen.getByTestId('ramadan-calendar')).getByText('Day 3 of 29')).toBeVisible();
  });

  test('a double tap on the save button does not offer to turn the mode off', async () => {
    await renderApp(RAMADAN_SCENARIO);
    await submitGoal('5000');

    await pressTestId('ramadan-disable');

    expect(screen.queryByText('Turn off Ramadan mode?')).toBeNull();
  });

  test('a goal below 1,000 shows an error and stores nothing', async () => {
    const { services } = await renderApp(RAMADAN_SCENARIO);

    await submitGoal('999');

    expect(screen.getByRole('alert')).toHaveTextContent(/1,000 to 50,000/);
    expect(services.settings.getSettings().ramadanPeriods).toEqual([]);
  });

  test('a failed save keeps the typed goal', async () => {
    const { connection } = await renderApp(RAMADAN_SCENARIO);
    jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));

    await submitGoal('4500');

    expect(screen.getByText('That didn’t go through. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Daily step goal')).toHaveDisplayValue('4500');
  });

  test('the plan row opens the Ramadan plan', async () => {
    await renderApp(RAMADAN_SCENARIO);
    await pressTestId('ramadan-offer-accept');

    await pressControl(/^Active Ramadan/);

    expect(screen.getByRole('button', { name: /Start plan/i })).toBeVisible();
  });

  test('declining removes the offer', async () => {
    await renderApp(RAMADAN_SCENARIO);

    await pressControl('No, thanks');

    expect(screen.queryByText('Ramadan 1448')).toBeNull();
  });
});
