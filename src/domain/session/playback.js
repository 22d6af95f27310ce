// What the player shows and signals at one instant of a session.
import { getExercise } from '../workouts/exercises';
import { getCurrentStep, getPhaseElapsedMs } from './stateMachine';

const COUNTDOWN_CUE_SEC = 3;
const SIDE_CHANGE_MS = 3000;

function getSide(elapsedMs, durationMs) {
  if (elapsedMs < durationMs / 2) return 'first';
  return elapsedMs < durationMs / 2 + SIDE_CHANGE_MS ? 'change' : 'second';
}

/**
 * Returns { phase, stepIndex, remainingSec, phaseProgress, side }. remainingSec is null without a
 * deadline. `side` is 'first', 'change' or 'second' in a timed one-sided exercise, else null.
 */
export function getPlayback(session, nowMs) {
  const { phase, stepIndex, phaseStartMs, deadlineMs } = session;
  if (deadlineMs === null) {
    return { phase, stepIndex, remainingSec: null, phaseProgress: 0, side: null };
  }

  const durationMs = deadlineMs - phaseStartMs;
  const elapsedMs = getPhaseElapsedMs(session, nowMs);
  const hasSides =
    phase === 'exercise' && getExercise(getCurrentStep(session).exerciseKey).isOneSided;
  return {
    phase,
    stepIndex,
    remainingSec: Math.ceil((durationMs - elapsedMs) / 1000),
    phaseProgress: elapsedMs / durationMs,
    side: hasSides ? getSide(elapsedMs, durationMs) : null,
  };
}

/** Returns the event between two playbacks: a phase name, 'sideChange', 'countdown' or null. */
export function detectPlaybackEvent(previous, current) {
  if (previous?.phase !== current.phase || previous.stepIndex !== current.stepIndex) {
    return current.phase;
  }
  if (previous.side === 'first' && current.side !== 'first') return 'sideChange';
  const hasSecondElapsed = current.remainingSec < previous.remainingSec;
  return hasSecondElapsed && current.remainingSec <= COUNTDOWN_CUE_SEC ? 'countdown' : null;
}

/** Returns the time until the displayed second changes. */
export function getNextTickDelayMs({ deadlineMs }, nowMs) {
  return (deadlineMs - nowMs) % 1000 || 1000;
}
