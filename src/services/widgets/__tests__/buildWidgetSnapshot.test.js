import { startServices } from '../../../../test/startServices';
import { createDailySamples } from '../../../../test/stepSamples';
import { createWidgetSnapshot, WIDGET_SCENARIO } from '../../../../test/widgetSnapshots';
import { selectWidgetContent } from '../../../domain/widgetContent';

describe('today', () => {
  test('has the totals, goals and streak', async () => {
    const { days } = await createWidgetSnapshot();

    expect(days[0]).toMatchObject({
      date: '2027-01-13',
      steps: 6000,
      stepGoal: 8000,
      walkingMinutes: 60,
      minutesGoal: 30,
      streak: 2,
    });
  });

  test('has the progress of each day from Saturday', async () => {
    const { days } = await createWidgetSnapshot();

    expect(days[0].week.map(({ progress }) => progress)).toEqual([0, 0.25, 1, 1, 0.75, 0, 0]);
  });

  test('has one spoken summary', async () => {
    const { days } = await createWidgetSnapshot();

    expect(days[0].spokenSummary).toBe(
      '6,000 of 8,000 steps, walking time 60 of 30 min, 2-day streak',
    );
  });

  test('follows the language and numberingSystem', async () => {
    const snapshot = await createWidgetSnapshot({
      settings: { language: 'ar', numberingSystem: 'arab' },
    });

    expect(snapshot).toMatchObject({ isRtl: true, numberLocale: 'ar@numbers=arab' });
    expect(snapshot.days[0]).toMatchObject({ stepsText: '٦٬٠٠٠', stepGoalText: 'من ٨٬٠٠٠ خطوة' });
  });
});

describe('after midnight', () => {
  test('resets the steps and walking minutes', async () => {
    const { day } = selectWidgetContent(await createWidgetSnapshot(), '2027-01-14');

    expect(day).toMatchObject({ steps: 0, stepsText: '0', walkingMinutes: 0 });
  });

  test('keeps yesterday in the week and marks the new day', async () => {
    const { days } = await createWidgetSnapshot();

    expect(days[1].week.slice(4, 6)).toMatchObject([
      { label: 'Wed', steps: 6000, isToday: false },
      { label: 'Thu', steps: 0, isToday: true },
    ]);
  });

  test('starts an empty week on Saturday', async () => {
    const { days } = await createWidgetSnapshot({ startTime: '2027-01-15T23:00:00' });

    expect(days[1].week.map(({ steps }) => steps)).toEqual([0, 0, 0, 0, 0, 0, 0]);
    expect(days[1].week[0].isToday).toBe(true);
  });

  test('ends the streak when the goal was missed', async () => {
    const { days } = await createWidgetSnapshot();

    expect(days.map(({ streak }) => streak)).toEqual([2, 0]);
  });

  test('keeps the streak when the goal was met', async () => {
    const { days } = await createWidgetSnapshot({
      stepSamples: createDailySamples('2027-01-11', '2027-01-13', 8000),
    });

    expect(days.map(({ streak }) => streak)).toEqual([3, 3]);
  });

  test('keeps the streak over a rest day', async () => {
    const { days } = await createWidgetSnapshot({ settings: { restDates: ['2027-01-13'] } });

    expect(days.map(({ streak }) => streak)).toEqual([2, 2]);
  });

  test('applies a Ramadan goal that starts on the new date', async () => {
    const ramadanPeriods = [
      {
        hijriYear: 1448,
        startDate: '2027-02-08',
        endDate: '2027-03-08',
        stepGoal: 5000,
        startHour: 20,
        endHour: 23,
      },
    ];
    const { days } = await createWidgetSnapshot({
      startTime: '2027-02-07T20:00:00',
      settings: { ramadanPeriods },
    });

    expect(days.map(({ stepGoal }) => stepGoal)).toEqual([8000, 5000]);
  });

  test('is outdated from the second midnight', async () => {
    const content = selectWidgetContent(await createWidgetSnapshot(), '2027-01-15');

    expect(content.day).toBeUndefined();
    expect(content.notice.kind).toBe('outdated');
  });
});

describe('notices', () => {
  test.each([
    ['onboarding', { settings: null }],
    ['locked', { permissions: { health: 'denied' } }],
    ['outdated', { healthStoreMode: 'failing' }],
  ])('the %s snapshot has no days', async (kind, scenario) => {
    expect(await createWidgetSnapshot(scenario)).toMatchObject({ days: [], notice: { kind } });
  });

  test.each([
    ['2027-01-14', 2],
    ['2027-01-15', 0],
  ])('reads that fail until %s leave %i days', async (date, expectedDayCount) => {
    const { services, controls } = await startServices(WIDGET_SCENARIO);

    controls.setHealthStoreMode('failing');
    controls.setTime(`${date}T08:00:00`);
    await services.activity.refreshInBackground();

    expect(services.widgets.buildSnapshot().days).toHaveLength(expectedDayCount);
  });
});

describe('palettes', () => {
  test('the accent follows iconColor', async () => {
    const { palettes } = await createWidgetSnapshot({ settings: { iconColor: 'blue' } });

    expect(palettes).toMatchObject({ dark: { accent: '#5AB4FF' }, light: { accent: '#0B60B8' } });
  });

  test.each([
    ['dark', '#151B23', '#151B23'],
    ['light', '#FFFFFF', '#FFFFFF'],
    ['system', '#FFFFFF', '#151B23'],
  ])(
    'appearance %s draws on %s in light mode and %s in dark mode',
    async (appearance, light, dark) => {
      const snapshot = await createWidgetSnapshot({ settings: { appearance } });

      expect(selectWidgetContent(snapshot, snapshot.date).palettes).toMatchObject({
        light: { surface: light },
        dark: { surface: dark },
      });
    },
  );
});

test('contains no null, undefined or NaN, which iOS cannot store', async () => {
  const snapshot = await createWidgetSnapshot();

  expect(JSON.stringify(snapshot, (key, value) => value ?? null)).not.toContain('null');
});
