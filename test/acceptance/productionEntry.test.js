// Runs the real index.js with the real adapters. Only the native libraries are mocked.
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { seedDatabase } from '../../dev/scenarios/seedDatabase';
import { createWalk } from '../../src/domain/walk/activeWalk';
import { insertActiveWalk, readActiveWalk } from '../../src/storage/activeWalkRepository';
import { openAppDatabase } from '../../src/storage/database';
import { createSqlConnection } from '../createSqlConnection';
import { START_TIME } from '../createTestDevice';
import { mockPhone } from '../mockNativeLibraries';
import { advanceToHealthStep, answerPermissionSteps } from '../onboardingSteps';
import { performAction } from '../renderApp';
import { createStraightWalk } from '../walkPoints';

const openDatabase = async () => mockPhone.connection;

async function resetPhone() {
  jest.setSystemTime(new Date(START_TIME));
  mockPhone.connection = await createSqlConnection();
}

/** Evaluates index.js in `appState`. Returns AppRegistry, with spies on its registration methods. */
function runEntry(appState) {
  const { AppRegistry, AppState } = require('react-native');
  AppState.currentState = appState;
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../index');
  return AppRegistry;
}

/** Returns what a screen reader says for the latest widget update. */
function getWidgetLabel() {
  return Platform.OS === 'ios'
    ? mockPhone.updateIosTimeline.mock.lastCall[0][0].props.day.spokenSummary
    : mockPhone.drawAndroidWidget.mock.lastCall[0].dark.props.accessibilityLabel;
}

test('a first launch goes through onboarding to Today with the health store total', async () => {
  await resetPhone();
  mockPhone.stepCount = 2340;
  const [, getRootComponent] = runEntry('active').registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
  await performAction();

  await advanceToHealthStep('6000');
  await answerPermissionSteps();

  expect(screen.getByRole('button', { name: /^2,340 of 6,000 steps/ })).toBeVisible();
});

describe('a background launch, which does not mount App', () => {
  const loadReanimated = jest.fn();
  let appRegistry;
  let database;

  beforeAll(async () => {
    await resetPhone();
    mockPhone.hasHealthAccess = true;
    await seedDatabase(openDatabase, { startTime: START_TIME, settings: { language: 'en' } });
    database = await openAppDatabase(openDatabase);
    await insertActiveWalk(database, createWalk('walk-1', Date.now()));
    jest.resetModules();
    jest.doMock('react-native-reanimated', loadReanimated);
    appRegistry = runEntry('background');
    await jest.advanceTimersByTimeAsync(0);
  });

  test('does not load the animation library', () => {
    expect(loadReanimated).not.toHaveBeenCalled();
  });

  test('the location task adds its fixes to the stored walk', async () => {
    const fixes = createStraightWalk({ startMs: Date.now(), distanceM: 400, durationSec: 300 });
    const locations = fixes.map(({ timeMs, accuracyM, ...coordinate }) => ({
      timestamp: timeMs,
      coords: { ...coordinate, accuracy: accuracyM, altitude: null, altitudeAccuracy: null },
    }));
    jest.setSystemTime(fixes.at(-1).timeMs);

    await mockPhone.taskExecutors['walk-location']({ data: { locations } });

    const { track } = await readActiveWalk(database);
    expect(track.distanceM / 1000).toBeCloseTo(0.4, 1);
  });

  test('the periodic task publishes new steps to the widgets', async () => {
    mockPhone.stepCount = 3100;

    await mockPhone.taskExecutors['background-refresh']({});

    expect(getWidgetLabel()).toMatch(/^3,100 of 8,000 steps/);
  });

  if (Platform.OS === 'ios') {
    test('a HealthKit delivery publishes new steps to the widgets', async () => {
      mockPhone.stepCount = 4200;

      mockPhone.deliverHealthKitChange();
      await jest.advanceTimersByTimeAsync(0);

      expect(getWidgetLabel()).toMatch(/^4,200 of 8,000 steps/);
    });
  }

  if (Platform.OS === 'android') {
    test('the widget task draws new steps', async () => {
      mockPhone.stepCount = 4200;
      const [, getTask] = appRegistry.registerHeadlessTask.mock.lastCall;
      const widgetInfo = { widgetName: 'SmallWidget', widgetId: 1, width: 150, height: 150 };

      await getTask()({ widgetAction: 'WIDGET_UPDATE', ...widgetInfo });

      expect(getWidgetLabel()).toMatch(/^4,200 of 8,000 steps/);
    });
  }
});
