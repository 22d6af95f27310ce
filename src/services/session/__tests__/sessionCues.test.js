import { advanceClock, startServices } from '../../../../test/startServices';
import { createRepStep, createTimedStep, TIMED_WORKOUT } from '../../../../test/workoutFixtures';

function listCues({ controls }, channel) {
  return controls.getState().cues.filter((cue) => cue.startsWith(channel));
}

test('plays three ticks before a transition', async () => {
  const device = await startServices();
  await device.services.session.startSession(TIMED_WORKOUT);
  await advanceClock(10000);

  expect(listCues(device, 'tone').join(' ')).toBe(
    'tone:transition tone:tick tone:tick tone:tick tone:transition',
  );
});

test('speaks each phase and the side change', async () => {
  const steps = [createTimedStep('side-plank'), createTimedStep('squat')];
  const device = await startServices({ settings: { isVoiceEnabled: true } });
  await device.services.session.startSession({ ...TIMED_WORKOUT, steps });
  await advanceClock(85000);

  expect(listCues(device, 'speech')).toEqual([
    'speech:Get ready. Side plank.',
    'speech:Side plank, 30 seconds.',
    'speech:Switch sides.',
    'speech:Rest. Next: Squat.',
    'speech:Squat, 30 seconds.',
    'speech:Workout finished. Well done!',
  ]);
});

test('says that the repetitions of a one-sided exercise are per side', async () => {
  const steps = [createRepStep('donkey-kick', 8)];
  const device = await startServices({ settings: { isVoiceEnabled: true } });
  await device.services.session.startSession({ ...TIMED_WORKOUT, steps });
  await advanceClock(10000);

  expect(listCues(device, 'speech').at(-1)).toBe('speech:Donkey kick, 8 reps per side.');
});
