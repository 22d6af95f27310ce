import { createWidget } from 'expo-widgets';
import { createIosWidgetRuntime } from '../../../test/createIosWidgetRuntime';
import {
  createNoticeSnapshot,
  createWidgetSnapshot,
  MEDIUM_WIDGET_TEXTS,
  NOTICE_CASES,
} from '../../../test/widgetSnapshots';
import { plugins } from '../../../plugins/features/widgets';
import { widgetPublisher } from '../../adapters/widgetPublisher';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
// The layouts get these from the widget runtime, so the app never evaluates its own imports of them.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const [, { widgets: CONFIGURED_WIDGETS }] = plugins.find(([name]) => name === 'expo-widgets');
const FAMILIES = CONFIGURED_WIDGETS.flatMap(({ ios }) => ios.supportedFamilies);
const renderLayout = createIosWidgetRuntime();

/** Resolves with the { layout, timeline } that is stored for the widget of `widgetFamily`. */
async function publishWidget(snapshot, widgetFamily) {
  const storedWidgets = {};
  createWidget.mockImplementation((name, layout) => ({
    updateTimeline: (timeline) => (storedWidgets[name] = { layout, timeline }),
  }));
  await widgetPublisher.publishSnapshot(snapshot);
  const { name } = CONFIGURED_WIDGETS.find(({ ios }) =>
    ios.supportedFamilies.includes(widgetFamily),
  );
  return storedWidgets[name];
}

function listNodes(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(listNodes)];
}

async function renderNodes(snapshot, widgetFamily, environment) {
  const { layout, timeline } = await publishWidget(snapshot, widgetFamily);
  const fullEnvironment = { widgetFamily, widgetContentMargins: {}, ...environment };
  return listNodes(renderLayout(layout, timeline[0].props, fullEnvironment));
}

async function renderTexts(snapshot, widgetFamily) {
  const nodes = await renderNodes(snapshot, widgetFamily);
  return nodes.flatMap(({ props }) => props.text ?? props.title ?? []);
}

function findModifiers(nodes, type) {
  return nodes.flatMap(({ props }) => props.modifiers ?? []).filter(({ $type }) => $type === type);
}

describe('timeline', () => {
  test('has entries for today, midnight and the outdated notice', async () => {
    const { timeline } = await publishWidget(await createWidgetSnapshot(), 'systemSmall');

    expect(timeline).toMatchObject([
      { date: new Date('2027-01-13T00:00:00'), props: { day: { steps: 6000 } } },
      { date: new Date('2027-01-14T00:00:00'), props: { day: { steps: 0 } } },
      { date: new Date('2027-01-15T00:00:00'), props: { notice: { kind: 'outdated' } } },
    ]);
  });

  test('has one entry for a notice', async () => {
    const { timeline } = await publishWidget(
      await createNoticeSnapshot('locked', 'en'),
      'accessoryInline',
    );

    expect(timeline).toMatchObject([{ props: { notice: { kind: 'locked' } } }]);
  });
});

test.each([
  ['systemSmall', 'en', ['6,000', 'of 8,000 steps']],
  ['systemSmall', 'ar', ['6,000', 'من 8,000 خطوة']],
  ['systemMedium', 'en', MEDIUM_WIDGET_TEXTS.en],
  ['systemMedium', 'ar', MEDIUM_WIDGET_TEXTS.ar],
  ['accessoryRectangular', 'en', ['6,000', 'of 8,000 steps', '\u206860 of 30 min\u2069']],
  ['accessoryRectangular', 'ar', ['6,000', 'من 8,000 خطوة', '\u206860 من 30 دقيقة\u2069']],
  ['accessoryCircular', 'en', ['6,000']],
  ['accessoryCircular', 'ar', ['6,000']],
  ['accessoryInline', 'en', ['6,000']],
  ['accessoryInline', 'ar', ['6,000']],
])('%s shows today in %s', async (widgetFamily, language, expectedTexts) => {
  const snapshot = await createWidgetSnapshot({ settings: { language } });

  expect(await renderTexts(snapshot, widgetFamily)).toEqual(expectedTexts);
});

test.each(NOTICE_CASES)(
  'each family shows the %s notice in %s',
  async (kind, language, title, message) => {
    const snapshot = await createNoticeSnapshot(kind, language);

    const textsByFamily = {};
    for (const family of FAMILIES) textsByFamily[family] = await renderTexts(snapshot, family);

    expect(textsByFamily).toEqual({
      systemSmall: [title, message],
      systemMedium: [title, message],
      accessoryRectangular: [title],
      accessoryInline: [title],
      accessoryCircular: [],
    });
  },
);

describe.each(FAMILIES)('%s', (widgetFamily) => {
  test('opens Today', async () => {
    const nodes = await renderNodes(await createWidgetSnapshot(), widgetFamily);

    expect(findModifiers(nodes, 'widgetURL')).toMatchObject([{ url: 'mamsha://today' }]);
  });

  test('has a spoken summary', async () => {
    const nodes = await renderNodes(await createWidgetSnapshot(), widgetFamily);

    expect(findModifiers(nodes, 'accessibilityLabel')).toMatchObject([
      { label: '6,000 of 8,000 steps, walking time 60 of 30 min, 2-day streak' },
    ]);
  });

  test('shows a symbol for the empty props of a placeholder', async () => {
    const { layout } = await publishWidget(await createWidgetSnapshot(), widgetFamily);

    const nodes = listNodes(renderLayout(layout, {}, { widgetFamily }));

    expect(nodes.at(-1)).toMatchObject({ type: 'ImageView', props: { systemName: 'figure.walk' } });
  });
});

test('the arcs cover 75% of the steps ring and at most all of the minutes ring', async () => {
  const nodes = await renderNodes(await createWidgetSnapshot(), 'systemSmall');

  const fractions = findModifiers(nodes, 'strokeBorder')
    .filter(({ content }) => content.type === 'linearGradient')
    .map(({ style }) => style.dash[0] / style.dash[1]);

  expect(fractions).toEqual([expect.closeTo(0.75), 1]);
});

test('the lock screen gauge stays at 1 past the goal', async () => {
  const snapshot = await createWidgetSnapshot({ settings: { stepGoal: 4000 } });

  const nodes = await renderNodes(snapshot, 'accessoryCircular');

  expect(nodes.find(({ type }) => type === 'GaugeView').props.value).toBe(1);
});

test('the system appearance follows the colorScheme of the home screen', async () => {
  const snapshot = await createWidgetSnapshot({ settings: { appearance: 'system' } });

  const nodes = await renderNodes(snapshot, 'systemSmall', { colorScheme: 'light' });

  expect(findModifiers(nodes, 'containerBackground')).toMatchObject([
    { style: { color: '#FFFFFF' } },
  ]);
});

test('iOS 16 gets a plain background', async () => {
  const nodes = await renderNodes(await createWidgetSnapshot(), 'systemSmall', {
    widgetContentMargins: undefined,
  });

  expect(findModifiers(nodes, 'background')).toMatchObject([{ style: { color: '#151B23' } }]);
});
