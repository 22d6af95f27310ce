// The haptic, tone and speech of each playback event.
import { getCurrentStep } from '../../domain/session/stateMachine';
import { getExerciseName } from '../../domain/workouts/exercises';

export function playSessionCue({ cues, settings }, event, session) {
  if (event === 'countdown') {
    cues.playCue('tick');
    return;
  }
  if (event === 'finished' && session.completedIndexes.length === 0) return;

  const { t, language } = settings.getLocale();
  const { exerciseKey, mode, amount } = getCurrentStep(session);
  const spokenText = t(`session.speech.${event}`, {
    name: getExerciseName(exerciseKey, language),
    amount: t(`workouts.amount.${mode}`, { count: amount }),
  });
  cues.playCue(event === 'finished' ? 'success' : 'transition', spokenText);
}
