import { screen } from '@testing-library/react-native';
import { enterText, pressControl, pressTestId, renderApp } from '../../../../test/renderApp';

const ENTRY_TIME = '2027-01-10T07:00';

async function openPlan(scenario) {
  await renderApp(scenario);
  for (const testID of ['tab-health', 'open-weight', 'open-weight-plan']) await pressTestId(testID);
}

test('asks for a first weight and starts from it', async () => {
  await openPlan();

  await pressControl('Add weight');
  await enterText('Weight', '90');
  await pressControl('Save');

  expect(screen.getByText('Starting from 90.0 kg (Today)')).toBeVisible();
});

test('gives no later date for the calorie floor when the user is far enough ahead', async () => {
  const plan = {
    startKg: 65,
    targetKg: 58,
    weeklyKg: 0.65,
    startDate: '2026-12-20',
    state: 'active',
    endDate: null,
    birthYear: 1982,
  };

  await openPlan({
    settings: { sex: 'female', heightCm: 155 },
    weightSamples: [{ time: ENTRY_TIME, kg: 60 }],
    tableRows: { documents: [{ name: 'weightPlan', json: JSON.stringify(plan) }] },
  });

  expect(screen.getByText(/you can still finish on time/)).toBeVisible();
});

test('starts a plan from feet, inches and pounds', async () => {
  await openPlan({
    settings: { units: 'imperial' },
    weightSamples: [{ time: ENTRY_TIME, kg: 90 }],
  });
  await enterText('Height', '5');
  await enterText('Inches', '9');
  await enterText('Birth year', '1992');
  await enterText('Target weight', '160');

  await pressControl('Start plan');

  expect(screen.getByText('38.4 lb to go')).toBeVisible();
});
