import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../../../../test/pressGuardedButton';
import { createTestDevice } from '../../../../test/createTestDevice';
import {
  dismissCelebrations,
  launchApp,
  performAction,
  pressControl,
  pressTestId,
  renderApp,
} from '../../../../test/renderApp';
import { createDailySamples, createSamplesByDate } from '../../../../test/stepSamples';

const FOUR_DAY_STREAK = {
  installDate: '2027-01-09',
  stepSamples: createDailySamples('2027-01-09', '2027-01-12', 8000),
};

/** Opens the Badges tab, then presses the optional `testID`. */
async function openBadges(scenario, testID) {
  const device = await renderApp(scenario);
  await dismissCelebrations();
  await pressTestId('tab-badges');
  if (testID) await pressTestId(testID);
  return device;
}

describe('Badges', () => {
  test('opens from the level emblem and shows the level of 30 readable days', async () => {
    await renderApp({ stepSamples: createDailySamples('2026-12-15', '2027-01-13', 5000) });

    await pressControl('Level 2');

    expect(screen.getByTestId('lifetime-steps')).toHaveTextContent('150,000 steps');
    expect(screen.getByText('Since 15 December 2026')).toBeVisible();
    expect(screen.getByText('50,000 steps to level 3')).toBeVisible();
  });

  test('shows no next level at level 50', async () => {
    await openBadges({ stepSamples: createSamplesByDate({ '2027-01-10': 130000000 }) });

    expect(screen.getByTestId('level-number')).toHaveTextContent('Level 50');
    expect(screen.getByText('You’ve reached the highest level')).toBeVisible();
  });

  test('keeps earned badges when health access is revoked', async () => {
    const { controls } = await openBadges(FOUR_DAY_STREAK);

    controls.setPermission('health', 'denied');
    await performAction(controls.reopenApp);

    expect(screen.getByText('Open settings')).toBeVisible();
    expect(screen.getByTestId('earned-badge-streak-3')).toBeVisible();
  });

  test('retries after the awards could not be read', async () => {
    const device = await createTestDevice();
    await device.connection.execAsync('ALTER TABLE badge_awards RENAME TO unreadable_awards');
    await launchApp(device);
    await pressTestId('tab-badges');
    await device.connection.execAsync('ALTER TABLE unreadable_awards RENAME TO badge_awards');

    await pressControl('Try again');

    expect(screen.getByText(/^Your first badge is close/)).toBeVisible();
  });

  test('celebrates earlier history as one summary', async () => {
    await openBadges(
      { stepSamples: createDailySamples('2026-10-01', '2026-10-07', 9000) },
      'count-earlier-history',
    );

    await pressGuardedButton('Count history');

    expect(screen.getByText('3 new badges')).toBeVisible();
  });
});

describe('Badge Detail', () => {
  test('gives the criteria and date of an earned badge', async () => {
    await openBadges(FOUR_DAY_STREAK, 'earned-badge-streak-3');

    expect(screen.getByText('Meet your step goal 3 days in a row.')).toBeVisible();
    expect(screen.getByText('11 January 2027')).toBeVisible();
  });

  test('opens the story of an earned badge for sharing', async () => {
    await openBadges(FOUR_DAY_STREAK, 'earned-badge-streak-3');

    await pressTestId('badge-share');

    expect(screen.getByTestId('story-share')).toBeVisible();
  });

  test('gives the progress of a locked badge and no share button', async () => {
    await openBadges(FOUR_DAY_STREAK, 'locked-badge-streak-7');

    expect(screen.getByText('4 of 7')).toBeVisible();
    expect(screen.queryByText('Share badge')).toBeNull();
  });

  test('shows the current record, not the one that earned the badge', async () => {
    const stepSamples = createSamplesByDate({
      '2027-01-05': 10000,
      '2027-01-07': 11000,
      '2027-01-09': 13000,
    });

    await openBadges({ installDate: '2027-01-05', stepSamples }, 'earned-badge-record');

    expect(screen.getByText('13,000 steps')).toBeVisible();
  });

  test('lists each earned year of a seasonal badge and the next one', async () => {
    const stepSamples = createSamplesByDate({ '2026-02-20': 6000 });

    await openBadges({ installDate: '2026-02-20', stepSamples }, 'earned-badge-ramadan');

    expect(screen.getByText('Ramadan 1447')).toBeVisible();
    expect(screen.getByText('Available on 8 February 2027')).toBeVisible();
  });
});

describe('Challenges', () => {
  test('opens from Today with the targets and the days left', async () => {
    await renderApp();

    await pressControl('Weekly challenge: 0 of 24,000 steps');

    expect(screen.getByTestId('weekly-target')).toHaveTextContent('of 24,000 steps');
    expect(screen.getByTestId('monthly-target')).toHaveTextContent('of 152,000 steps');
    expect(screen.getByText('3 days left')).toBeVisible();
  });

  test('lowers the daily steps still needed once live steps exceed them', async () => {
    const { controls } = await openBadges(FOUR_DAY_STREAK, 'open-challenges');

    await performAction(() => controls.emitSteps(8200));
    await dismissCelebrations();

    expect(screen.getByText('7,900 steps a day to win')).toBeVisible();
  });

  test('says when the target is reached before the period ends', async () => {
    await renderApp({ stepSamples: createSamplesByDate({ '2027-01-13': 24000 }) });

    await dismissCelebrations();

    expect(screen.getByText(/^Target reached/)).toBeVisible();
  });

  test('lists a finished week with its result', async () => {
    await renderApp({
      installDate: '2027-01-02',
      stepSamples: createDailySamples('2027-01-02', '2027-01-08', 1000),
    });

    await pressTestId('today-challenge');

    expect(screen.getByTestId('challenge-result')).toHaveTextContent(
      /2 – 8 Jan 2027.*Missed.*7,000 of 56,000 steps/,
    );
  });
});

test('a level-up shows the level with confetti and one haptic', async () => {
  const { controls } = await renderApp({
    stepSamples: createSamplesByDate({ '2027-01-10': 49900 }),
  });

  await performAction(() => controls.emitSteps(100));

  expect(screen.getByText('You reached level 2!')).toBeVisible();
  expect(screen.getByTestId('confetti-burst', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(controls.getState().cues).toEqual(['haptic:success']);
});
