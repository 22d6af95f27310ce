import { fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import {
  advanceClock,
  dismissCelebrations,
  performAction,
  pressControl,
  pressTestId,
  renderApp,
} from '../../../../test/renderApp';
import { createDailySamples, createSamplesByDate } from '../../../../test/stepSamples';
import { getStoryImage, layOutStoryImage, openYearStory } from '../../../../test/storyActions';

const STEP_SAMPLES = createSamplesByDate({
  '2026-12-30': 4321,
  '2027-01-03': 3000,
  '2027-01-05': 6000,
});
const SATURDAY_SCENARIO = { startTime: '2027-01-09T10:30:00', stepSamples: STEP_SAMPLES };

async function renderYearStory(scenario) {
  const device = await renderApp({ stepSamples: STEP_SAMPLES, ...scenario });
  await openYearStory();
  return device;
}

function performGesture(testID, event) {
  return performAction(() => fireGestureHandler(getByGestureTestId(testID), [event]));
}

describe('viewer', () => {
  test.each([
    ['en', -80],
    ['ar', 80],
  ])('in %s a swipe of %i points shows the next card', async (language, translationX) => {
    await renderYearStory({ settings: { language } });

    await performGesture('story-swipe', { translationX });

    expect(screen.getByTestId('story-card-distance')).toBeOnTheScreen();
  });

  test('a screen reader action shows the next card', async () => {
    await renderYearStory();

    await performAction(() =>
      fireEvent(screen.getByTestId('story-card-yearTotal'), 'accessibilityAction', {
        nativeEvent: { actionName: 'next' },
      }),
    );

    expect(screen.getByLabelText('Card 2 of 8')).toBeOnTheScreen();
  });

  test('the period picker opens another year', async () => {
    await renderYearStory();

    await pressTestId('story-period');
    await pressControl('2026', 'radio');

    expect(screen.getByText('4,321')).toBeOnTheScreen();
  });

  test('opens on the latest year that has steps', async () => {
    await renderYearStory({ stepSamples: createSamplesByDate({ '2026-12-30': 4321 }) });

    expect(screen.getByTestId('story-period')).toHaveTextContent(/2026/);
  });

  test('stays on its year when steps arrive after New Year', async () => {
    const { controls } = await renderYearStory({ startTime: '2027-12-31T23:59:00' });
    await performAction(() => controls.setTime('2028-01-01T00:01:00'));

    await performAction(() => controls.emitSteps(12));

    expect(screen.getByTestId('story-period')).toHaveTextContent(/2027/);
  });

  test('explains a year without data', async () => {
    await renderYearStory({ stepSamples: [] });

    expect(screen.getByText('No activity this year')).toBeVisible();
  });

  test('is locked while health access is denied', async () => {
    await renderYearStory({ permissions: { health: 'denied' } });

    expect(screen.getByTestId('story-locked')).toBeVisible();
  });
});

describe('sharing', () => {
  test('the image has the visible card and the app name but no control', async () => {
    await renderYearStory();
    await pressTestId('story-next');

    await pressTestId('story-share');

    expect(getStoryImage()).toHaveTextContent(/On foot you covered.*Mamsha$/);
    expect(
      within(getStoryImage()).queryByRole('button', { includeHiddenElements: true }),
    ).toBeNull();
    await layOutStoryImage();
  });

  test('a double tap opens one share sheet', async () => {
    const { controls } = await renderYearStory();

    await pressTestId('story-share');
    await pressTestId('story-share');
    await layOutStoryImage();

    expect(controls.getState().sharedFiles).toHaveLength(1);
  });

  test('a failed capture can be retried', async () => {
    const { controls } = await renderYearStory();
    captureRef.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
    await pressTestId('story-share');
    await layOutStoryImage();

    await pressControl('Try again');
    await layOutStoryImage();

    expect(controls.getState().sharedFiles).toHaveLength(1);
  });

  test('a capture that never settles shows an error after 20 s', async () => {
    await renderYearStory();
    captureRef.mockReturnValueOnce(new Promise(() => {}));
    await pressTestId('story-share');
    await layOutStoryImage();

    await advanceClock(20000);

    expect(screen.getByText('Couldn’t share the image.')).toBeVisible();
  });

  test('Badge Detail opens the card of its badge', async () => {
    await renderApp({
      installDate: '2027-01-09',
      stepSamples: createDailySamples('2027-01-09', '2027-01-11', 8000),
    });
    await dismissCelebrations();

    for (const testID of ['tab-badges', 'earned-badge-streak-3', 'badge-share'])
      await pressTestId(testID);

    expect(screen.getByTestId('story-card-badge')).toHaveTextContent(
      /First Spark.*11 January 2027/,
    );
  });
});

describe('Week Review offer', () => {
  test('opens the week that ended', async () => {
    await renderApp(SATURDAY_SCENARIO);

    await pressTestId('week-review-offer');

    expect(screen.getByTestId('story-card-weekTotal')).toHaveTextContent(/walked9,000/);
  });

  test('can be dismissed', async () => {
    await renderApp(SATURDAY_SCENARIO);

    await pressControl('Hide Week Review');

    expect(screen.queryByTestId('week-review-offer')).toBeNull();
  });
});
