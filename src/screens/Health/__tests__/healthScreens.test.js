import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressGuardedButton } from '../../../../test/pressGuardedButton';
import {
  advanceClock,
  enterText,
  performAction,
  pressControl,
  pressTestId,
  renderApp,
} from '../../../../test/renderApp';
import { createDailySamples } from '../../../../test/stepSamples';
import { addDaysToDate } from '../../../domain/dates';

const OWN_WEIGHT = { time: '2027-01-10T07:00', kg: 90, clientId: 'first', version: 1 };

/** Returns `count` dates that end today, newest first. */
function listRecentDates(count) {
  return Array.from({ length: count }, (_, daysAgo) => addDaysToDate('2027-01-13', -daysAgo));
}

async function openHealthTab(scenario, ...testIDs) {
  const device = await renderApp(scenario);
  for (const testID of ['tab-health', ...testIDs]) await pressTestId(testID);
  return device;
}

async function saveWeight(text) {
  await enterText('Weight', text);
  await pressControl('Save');
}

describe('Health tab', () => {
  const heartRateSamples = listRecentDates(30).map((date, daysAgo) => ({
    time: `${date}T07:00`,
    bpm: daysAgo < 7 ? 70 : 60,
  }));

  test('shows each smart note with its figures and the disclaimer', async () => {
    await openHealthTab({
      sleepSamples: listRecentDates(4).map((date) => ({
        startTime: `${date}T02:00`,
        endTime: `${date}T07:00`,
      })),
      restingHeartRateSamples: heartRateSamples,
      stepSamples: createDailySamples('2027-01-10', '2027-01-12', 2100),
    });

    expect(screen.getByText(/under 6 hours on 4 of the last 7 nights/)).toBeVisible();
    expect(screen.getByText(/70 bpm this week, against 62/)).toBeVisible();
    expect(screen.getByText(/averaged 2,100 .* goal of 8,000/)).toBeVisible();
    expect(screen.getAllByText('Not medical advice')).toHaveLength(3);
  });

  test('does not take days that could not be read for low activity', async () => {
    const { controls } = await openHealthTab({
      stepSamples: createDailySamples('2027-01-10', '2027-01-12', 5000),
    });

    await performAction(() => {
      controls.setHealthStoreMode('hanging');
      controls.setTime('2027-01-20T09:00');
    });

    expect(screen.queryByText('Less activity lately')).toBeNull();
  });

  test('shows a nap apart from the night', async () => {
    await openHealthTab({
      sleepSamples: [
        { startTime: '2027-01-13T00:30', endTime: '2027-01-13T04:30' },
        { startTime: '2027-01-13T05:15', endTime: '2027-01-13T07:00' },
        { startTime: '2027-01-13T14:00', endTime: '2027-01-13T15:30' },
      ],
    });

    expect(screen.getByTestId('sleep-readout')).toHaveTextContent(/^5 h 45 min.*Nap 1 h 30 min$/);
  });

  test('speaks a summary of the selected heart rate period', async () => {
    await openHealthTab({ restingHeartRateSamples: heartRateSamples });

    await pressControl('7 days', 'tab');

    expect(
      screen.getByLabelText(/Average 70 beats per minute, lowest 70, highest 70/),
    ).toBeVisible();
  });

  test('inspects the oldest heart rate at the right edge in Arabic', async () => {
    await openHealthTab({
      settings: { language: 'ar' },
      restingHeartRateSamples: heartRateSamples,
    });

    await performAction(() =>
      fireGestureHandler(getByGestureTestId('heart-rate-chart-tap'), [
        { x: Dimensions.get('window').width },
      ]),
    );

    expect(screen.getByTestId('heart-rate-readout')).toHaveTextContent(/^60.*15 ديسمبر/);
  });

  test('asks for a missing permission on its own card only', async () => {
    await openHealthTab({ provider: 'healthConnect', deniedHealthTypes: ['read:sleep'] });

    expect(screen.getByText('Allow Mamsha to read Sleep in Health Connect.')).toBeVisible();
    expect(screen.getByText('No heart rate readings yet')).toBeVisible();
  });

  test('recovers a card from a failed read on retry', async () => {
    const { controls } = await openHealthTab(
      { healthStoreMode: 'failing', weightSamples: [OWN_WEIGHT] },
      'open-weight',
    );
    controls.setHealthStoreMode('normal');

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: /^90.0 kg/ })).toBeVisible();
  });

  test('names the data types of the tab when access is denied', async () => {
    await openHealthTab({ permissions: { health: 'denied' } });

    expect(screen.getByText('Turn on Steps, Sleep, Resting Heart Rate and Weight')).toBeVisible();
  });

  test('replaces the locked state with the cards once access is granted', async () => {
    await openHealthTab({ permissions: { health: 'notRequested' }, weightSamples: [OWN_WEIGHT] });

    await pressControl('Allow access');

    expect(within(screen.getByTestId('weight-card')).getByText('90.0')).toBeVisible();
  });
});

describe('Weight', () => {
  const openNewEntry = (scenario) => openHealthTab(scenario, 'open-weight', 'weight-add');
  const openOwnEntry = () =>
    openHealthTab({ weightSamples: [OWN_WEIGHT] }, 'open-weight', 'weight-entry');

  test('adds an entry dated ten months back', async () => {
    await openNewEntry();

    await pressControl('Other date', 'radio');
    await pressControl('January 2027');
    await pressControl('Previous year');
    await pressControl('March 2026', 'radio');
    await pressControl('5 March 2026', 'radio');
    await saveWeight('٧٢٫٥');

    expect(screen.getByRole('button', { name: /^72.5 kg, 5 March 2026/ })).toBeVisible();
  });

  test('steps down from the latest entry while the field is empty', async () => {
    await openNewEntry({ weightSamples: [OWN_WEIGHT] });

    await pressControl('Decrease');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('89.9');
  });

  test('dates an entry today when midnight passes in the open sheet', async () => {
    const { controls } = await openNewEntry();
    await performAction(() => controls.setTime('2027-01-14T00:02'));

    await saveWeight('82.5');

    expect(screen.getByTestId('weight-entry')).toHaveTextContent(/^82.5 kg.*Today/);
  });

  test('explains a refused write and keeps the input', async () => {
    await openNewEntry({ deniedHealthTypes: ['write:weight'] });

    await saveWeight('82.5');

    expect(screen.getByText(/doesn’t have permission to write Weight/)).toBeVisible();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('82.5');
  });

  test('explains a failed edit and keeps the input and the old sample', async () => {
    const { controls } = await openOwnEntry();
    controls.setHealthStoreMode('failing');

    await saveWeight('88');

    expect(screen.getByText(/Couldn’t save because Apple Health didn’t respond/)).toBeVisible();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('88');
    expect(controls.getState().weightSamples).toEqual([OWN_WEIGHT]);
  });

  test('keeps 150.0 lb after an unchanged save in kilograms', async () => {
    const { services } = await openNewEntry({ settings: { units: 'imperial' } });
    await saveWeight('150.0');

    await performAction(() => services.settings.updateSettings({ units: 'metric' }));
    await pressControl(/^68.0 kg/);
    await pressControl('Save');
    await performAction(() => services.settings.updateSettings({ units: 'imperial' }));

    expect(screen.getByRole('button', { name: /^150.0 lb/ })).toBeVisible();
  });

  test('a slow deletion removes its entry without closing a later sheet', async () => {
    const { controls } = await openOwnEntry();
    controls.setHealthStoreMode('slow');

    await pressTestId('weight-delete');
    await pressGuardedButton('Delete');
    await pressTestId('sheet-close');
    await pressTestId('weight-add');
    await advanceClock(6000);

    expect(controls.getState().weightSamples).toEqual([]);
    expect(screen.getByRole('heading', { name: 'New entry' })).toBeVisible();
  });

  test('says where to change the entry of another app', async () => {
    await openHealthTab({ weightSamples: [{ time: '2027-01-10T07:00', kg: 90 }] }, 'open-weight');

    expect(screen.getByText(/Smart Scale.*Change it there or in Apple Health/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^90.0 kg/ })).toBeNull();
  });

  test('mounts 4 rows for 1,000 entries', async () => {
    const weightSamples = listRecentDates(1000).map((date) => ({ time: `${date}T07:00`, kg: 80 }));

    await openHealthTab({ weightSamples }, 'open-weight');

    expect(screen.getAllByTestId('weight-entry')).toHaveLength(4);
  });
});
