import { AppRegistry, NativeModules } from 'react-native';
import { plugins } from '../../../plugins/features/widgets';
import { advanceClock, startServices } from '../../../test/startServices';
import { createStepSample } from '../../../test/stepSamples';
import {
  createNoticeSnapshot,
  createWidgetSnapshot,
  MEDIUM_WIDGET_TEXTS,
  NOTICE_CASES,
  WIDGET_SCENARIO,
} from '../../../test/widgetSnapshots';
import { logger } from '../../adapters/logger';
import { widgetPublisher } from '../../adapters/widgetPublisher';
import { registerWidgetTask } from '../../adapters/widgetTask';
import { ANDROID_WIDGET_NAMES } from '../android';

// Only the native module is mocked, so the library builds the trees that Android would draw.
jest.mock('react-native-android-widget', () => {
  require('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const SMALL_WIDGET = { widgetName: 'SmallWidget', widgetId: 1, width: 150, height: 150 };
const MEDIUM_WIDGET = { widgetName: 'MediumWidget', widgetId: 2, width: 320, height: 160 };
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

beforeEach(() => drawWidgetById.mockReset());

function listProps(node) {
  return [node.props, ...node.children.flatMap(listProps)];
}

/** Returns the texts of each drawn widget, in drawing order. */
function listDrawnTexts() {
  return drawWidgetById.mock.calls.map(([{ dark }]) =>
    listProps(dark).flatMap(({ text }) => text ?? []),
  );
}

function publishToWidgets(snapshot, widgetInfos) {
  getWidgetInfo.mockImplementation(async (name) =>
    widgetInfos.filter(({ widgetName }) => widgetName === name),
  );
  return widgetPublisher.publishSnapshot(snapshot);
}

/** Resolves with the { light, dark } trees. */
async function drawWidget(widgetInfo, scenario) {
  await publishToWidgets(await createWidgetSnapshot(scenario), [widgetInfo]);
  return drawWidgetById.mock.lastCall[0];
}

describe('views', () => {
  test('exist for each widget in the native configuration', () => {
    const [, { widgets }] = plugins.find(([name]) => name === 'react-native-android-widget');

    expect(widgets.map(({ name }) => name)).toEqual(ANDROID_WIDGET_NAMES);
  });

  test.each([
    ['small', 'en', SMALL_WIDGET, ['6,000', 'of 8,000 steps']],
    ['small', 'ar', SMALL_WIDGET, ['6,000', 'من 8,000 خطوة']],
    ['medium', 'en', MEDIUM_WIDGET, MEDIUM_WIDGET_TEXTS.en],
    ['medium', 'ar', MEDIUM_WIDGET, MEDIUM_WIDGET_TEXTS.ar],
  ])('the %s widget shows today in %s', async (sizeName, language, widgetInfo, expectedTexts) => {
    await drawWidget(widgetInfo, { settings: { language } });

    expect(listDrawnTexts()).toEqual([expectedTexts]);
  });

  test.each(NOTICE_CASES)(
    'both show the %s notice in %s',
    async (kind, language, title, message) => {
      await publishToWidgets(await createNoticeSnapshot(kind, language), [
        SMALL_WIDGET,
        MEDIUM_WIDGET,
      ]);

      expect(listDrawnTexts()).toEqual([
        [title, message],
        [title, message],
      ]);
    },
  );

  test('a tall small widget adds the walking time', async () => {
    await drawWidget({ ...SMALL_WIDGET, height: 200 });

    expect(listDrawnTexts()[0]).toContain('\u206860 of 30 min\u2069');
  });

  test('the arcs cover 75% of the steps ring and at most all of the minutes ring', async () => {
    const { dark } = await drawWidget(SMALL_WIDGET);

    const markup = listProps(dark)
      .map(({ svgString }) => svgString)
      .join('');
    const fractions = [...markup.matchAll(/stroke-dasharray="(\S+) (\S+)"/g)].map(
      ([, arcLength, circumference]) => arcLength / circumference,
    );
    expect(fractions).toEqual([expect.closeTo(0.75), 1]);
  });

  test('the whole widget is one labelled link to Today', async () => {
    const { dark } = await drawWidget(MEDIUM_WIDGET);

    expect(dark.props).toMatchObject({
      accessibilityLabel: '6,000 of 8,000 steps, walking time 60 of 30 min, 2-day streak',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'mamsha://today' },
    });
  });

  test('the system appearance has a light and a dark tree', async () => {
    expect(await drawWidget(SMALL_WIDGET, { settings: { appearance: 'system' } })).toMatchObject({
      light: { props: { backgroundColor: '#FFFFFF' } },
      dark: { props: { backgroundColor: '#151B23' } },
    });
  });
});

describe('publisher', () => {
  test('draws nothing when no widget is on the home screen', async () => {
    await publishToWidgets(await createWidgetSnapshot(), []);

    expect(drawWidgetById).not.toHaveBeenCalled();
  });

  test('rejects when drawing fails', async () => {
    drawWidgetById.mockImplementation(() => {
      throw new Error('Bitmap too large');
    });

    await expect(drawWidget(SMALL_WIDGET)).rejects.toThrow('Bitmap too large');
  });
});

describe('headless task', () => {
  /** Returns runTask(widgetAction, widgetInfo), which calls the task as Android does. */
  function registerTask(loadAppServices) {
    const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
    registerWidgetTask(loadAppServices);
    const [, provideTask] = registerHeadlessTask.mock.lastCall;
    return (widgetAction, widgetInfo = SMALL_WIDGET) =>
      provideTask()({ widgetAction, ...widgetInfo });
  }

  /** Leaves a snapshot of 6,000 steps in the cache and 6,500 steps in the health store. */
  async function startInBackground() {
    const { services, controls } = await startServices(WIDGET_SCENARIO);
    controls.setAppState('background');
    await advanceClock();
    controls.addStepSamples([createStepSample('2027-01-13T18:00', 500, 5)]);
    return { services, controls, runTask: registerTask(async () => services) };
  }

  function listDrawnStepCounts() {
    return listDrawnTexts().map(([stepsText]) => stepsText);
  }

  test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    '%s draws from the cache, then from the health store',
    async (widgetAction) => {
      const { runTask } = await startInBackground();

      await runTask(widgetAction);

      expect(listDrawnStepCounts()).toEqual(['6,000', '6,500']);
    },
  );

  test('draws 0 from the cache of yesterday', async () => {
    const { controls, runTask } = await startInBackground();
    controls.setTime('2027-01-14T00:10:00');

    await runTask('WIDGET_UPDATE');

    expect(listDrawnStepCounts()).toEqual(['0', '0']);
  });

  test('keeps the cached steps when the read fails', async () => {
    const { controls, runTask } = await startInBackground();
    controls.setHealthStoreMode('failing');

    await runTask('WIDGET_UPDATE');

    expect(listDrawnStepCounts()).toEqual(['6,000', '6,000']);
  });

  test('ends after 24 seconds when the refresh hangs', async () => {
    const { services, runTask } = await startInBackground();
    jest.spyOn(services, 'refreshAllInBackground').mockReturnValue(new Promise(() => {}));
    const handleEnd = jest.fn();

    runTask('WIDGET_UPDATE').then(handleEnd);
    await advanceClock(24000);

    expect(handleEnd).toHaveBeenCalled();
  });

  test('refreshes once for two widgets that update together', async () => {
    const { services, runTask } = await startInBackground();
    const refreshAllInBackground = jest.spyOn(services, 'refreshAllInBackground');

    await Promise.all([runTask('WIDGET_UPDATE'), runTask('WIDGET_UPDATE', MEDIUM_WIDGET)]);

    expect(refreshAllInBackground).toHaveBeenCalledTimes(1);
  });

  test('does not load the services for a deleted widget', async () => {
    const loadAppServices = jest.fn();

    await registerTask(loadAppServices)('WIDGET_DELETED');

    expect(loadAppServices).not.toHaveBeenCalled();
  });

  test('logs a failure to load the services and resolves', async () => {
    const logError = jest.spyOn(logger, 'logError').mockReturnValue();
    const error = new Error('Database locked');

    await registerTask(() => Promise.reject(error))('WIDGET_UPDATE');

    expect(logError).toHaveBeenCalledWith('WIDGET_UPDATE of SmallWidget failed', error);
  });
});
