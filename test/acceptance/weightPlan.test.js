import { screen } from '@testing-library/react-native';
import { enterText, pressControl, pressTestId, renderApp } from '../renderApp';

async function enterPlan({ sex, weight, height, birthYear, target }) {
  await renderApp({ settings: { sex } });
  await pressTestId('tab-health');
  await pressTestId('open-weight');
  await pressTestId('weight-add');
  await enterText('Weight', weight);
  await pressTestId('weight-save');
  await pressControl(/^Weight plan/);
  await enterText('Height', height);
  await enterText('Birth year', birthYear);
  await enterText('Target weight', target);
  await pressControl(/^0.75 kg/, 'radio');
}

describe('acceptance check 8: weight plan', () => {
  test('90 to 70 kg at 0.75 kg a week takes about 27 weeks on 1,728 kcal', async () => {
    await enterPlan({ sex: 'male', weight: '90', height: '175', birthYear: '1992', target: '70' });

    expect(screen.getByText('19 July 2027')).toBeVisible();
    expect(screen.getByText('In about 27 weeks')).toBeVisible();
    expect(screen.getByTestId('plan-daily-kcal')).toHaveTextContent('1,728');
  });

  test('a woman of 65 kg gets the capped pace and the calorie floor, each explained', async () => {
    await enterPlan({
      sex: 'female',
      weight: '65',
      height: '155',
      birthYear: '1982',
      target: '58',
    });

    expect(screen.getByTestId('plan-daily-kcal')).toHaveTextContent('1,200');
    expect(screen.getByText(/capped at 0.65 kg a week/)).toBeVisible();
    expect(screen.getByText(/never goes below 1,200 kcal.*26 April 2027/)).toBeVisible();
  });
});
