import { performAction, pressControl, renderApp } from '../renderApp';

test('acceptance check 10: an idle user is reminded hourly, within the active hours only', async () => {
  const { controls } = await renderApp({ startTime: '2027-01-13T06:30' });

  await pressControl('Settings');
  await pressControl(/^Reminders/);
  await pressControl(/^Remind me to move/, 'switch');
  await performAction(() => {
    controls.setAppState('background');
    controls.setTime('2027-01-14T06:30');
  });

  const hours = controls.getState().deliveredReminders.map(({ time }) => new Date(time).getHours());
  expect(hours).toEqual([9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
});

test('acceptance check 11: choosing blue changes the home screen icon', async () => {
  const { controls } = await renderApp();

  await pressControl('Settings');
  await pressControl('Blue', 'radio');

  expect(controls.getState().iconColor).toBe('blue');
});
