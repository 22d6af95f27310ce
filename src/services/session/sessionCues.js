// The haptic, tone and speech of each playback event.
import { getCurrentStep } from '../../domain/session/stateMachine';
import { getExerciseName } from '../../domain/workouts/exercises';
import { isAmountPerSide } from '../../domain/workouts/steps';

export function playSessionCue({ cues, settings }, event, session) {
  if (event === 'countdown') {
    cues.playCue('tick');
    return;
  }
  if (event === 'finished' && session.completedIndexes.length === 0) return;

  const { t, language } = settings.getLocale();
  const step = getCurrentStep(session);
  const amount = t(`workouts.amount.${step.mode}`, { count: step.amount });
  const spokenText = t(`session.speech.${event}`, {
    name: getExerciseName(step.exerciseKey, language),
    amount: isAmountPerSide(step) ? t('workouts.amountPerSide', { amount }) : amount,
  });
  cues.playCue(event === 'finished' ? 'success' : 'transition', spokenText);
}
