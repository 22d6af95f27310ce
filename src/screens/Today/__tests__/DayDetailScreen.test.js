import { screen } from '@testing-library/react-native';
import { performAction, pressControl, pressTestId, renderApp } from '../../../../test/renderApp';
import { createSamplesByDate, createStepSample } from '../../../../test/stepSamples';

const TODAY_SAMPLES = createSamplesByDate({ '2027-01-13': 4120 });
const HOURLY_SAMPLES = [
  createStepSample('2027-01-12T06:00', 500),
  createStepSample('2027-01-12T21:00', 2000),
];

async function openYesterday(settings) {
  await renderApp({ settings, stepSamples: HOURLY_SAMPLES });
  await pressTestId('today-rings');
  await pressTestId('period-previous');
}

test('shows the total of the previous day', async () => {
  await openYesterday();

  expect(screen.getByTestId('day-steps')).toHaveTextContent('2,500');
});

test('reports the hour and steps of a tapped bar', async () => {
  await openYesterday();

  await pressControl(/06:00.: 500 steps/);

  expect(screen.getByTestId('hourly-readout')).toHaveTextContent(/^500 stepsAt .06:00/);
});

test('adds live steps to the current hour', async () => {
  const { controls } = await renderApp({ stepSamples: TODAY_SAMPLES });
  await pressTestId('today-rings');

  await performAction(() => controls.emitSteps(75));

  expect(screen.getByRole('button', { name: /18:00.: 75 steps/ })).toBeOnTheScreen();
});

test('disables the next day on today', async () => {
  await renderApp();

  await pressTestId('today-rings');

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('hides the chart for a whole-day record', async () => {
  await renderApp({ stepSamples: [createStepSample('2027-01-13T00:00', 4800, 1440)] });

  await pressTestId('today-rings');

  expect(screen.getByText('No hourly breakdown')).toBeVisible();
});
