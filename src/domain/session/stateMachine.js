// The state machine of a running workout. Every transition is (session, nowMs) => session, and
// returns its argument when nothing changes.
//
// `phase` is 'ready', 'exercise', 'rest' or 'finished'. In 'ready' and 'rest', stepIndex is the step
// that follows. A repetition step has a null deadlineMs. Pausing freezes the time at pausedAtMs, and
// resuming shifts the phase by the length of the pause.
import { calculateKcalPerKg } from '../workouts/steps';

export const REST_EXTENSION_SEC = 15;
const GET_READY_SEC = 10;
// A repetition step waits for the user, who can leave the phone with its screen on.
const MAX_COUNTED_PHASE_MS = 600000;

export function getCurrentStep({ workout, stepIndex }) {
  return workout.steps[stepIndex];
}

export function isSessionRunning(session) {
  return session.phase !== 'finished' && session.pausedAtMs === null;
}

/** A custom workout whose steps were edited after `session` began no longer matches it. */
export function isSessionOfWorkout(session, { id, steps }) {
  return (
    session.workout.id === id && JSON.stringify(session.workout.steps) === JSON.stringify(steps)
  );
}

export function isRepStepActive(session) {
  return session.phase === 'exercise' && session.deadlineMs === null;
}

export function getPhaseElapsedMs(session, nowMs) {
  return Math.max(0, (session.pausedAtMs ?? nowMs) - session.phaseStartMs);
}

function enterPhase(
  session,
  { phase, stepIndex = session.stepIndex, durationSec = null },
  startMs,
) {
  const deadlineMs = durationSec === null ? null : startMs + durationSec * 1000;
  return { ...session, phase, stepIndex, phaseStartMs: startMs, deadlineMs, pausedAtMs: null };
}

function enterExercise(session, stepIndex, startMs) {
  const { mode, amount } = session.workout.steps[stepIndex];
  const durationSec = mode === 'time' ? amount : null;
  return enterPhase(session, { phase: 'exercise', stepIndex, durationSec }, startMs);
}

function shiftPhase(session, offsetMs) {
  const deadlineMs = session.deadlineMs === null ? null : session.deadlineMs + offsetMs;
  return { ...session, phaseStartMs: session.phaseStartMs + offsetMs, deadlineMs };
}

/** Exercise and rest count as active time, and only exercise uses energy. */
function addPhaseTotals(session, endMs) {
  if (session.phase === 'ready') return session;
  const elapsedMs = Math.min(getPhaseElapsedMs(session, endMs), MAX_COUNTED_PHASE_MS);
  const { exerciseKey } = getCurrentStep(session);
  const kcalPerKg =
    session.phase === 'exercise' ? calculateKcalPerKg(exerciseKey, elapsedMs / 1000) : 0;
  return {
    ...session,
    activeMs: session.activeMs + elapsedMs,
    kcalPerKg: session.kcalPerKg + kcalPerKg,
  };
}

function markStepCompleted(session) {
  const completedIndexes = [...new Set([...session.completedIndexes, session.stepIndex])];
  return { ...session, completedIndexes };
}

export function createSession({ id, workout }, nowMs) {
  const session = {
    id,
    workout: { id: workout.id, name: workout.name, steps: workout.steps },
    completedIndexes: [],
    activeMs: 0,
    kcalPerKg: 0,
  };
  return enterPhase(session, { phase: 'ready', stepIndex: 0, durationSec: GET_READY_SEC }, nowMs);
}

/** Ends the session. A paused session ends at the time of its pause. */
export function endSession(session, nowMs) {
  const endMs = session.pausedAtMs ?? nowMs;
  return enterPhase(addPhaseTotals(session, endMs), { phase: 'finished' }, endMs);
}

/** Enters the next phase. An exercise that ends this way is not completed. */
export function skipPhase(session, nowMs) {
  const totaledSession = addPhaseTotals(session, nowMs);
  if (session.phase !== 'exercise') return enterExercise(totaledSession, session.stepIndex, nowMs);

  const stepIndex = session.stepIndex + 1;
  if (stepIndex === session.workout.steps.length) return endSession(session, nowMs);
  const { restSec } = getCurrentStep(session);
  return restSec === 0
    ? enterExercise(totaledSession, stepIndex, nowMs)
    : enterPhase(totaledSession, { phase: 'rest', stepIndex, durationSec: restSec }, nowMs);
}

export function completeRepStep(session, nowMs) {
  if (!isRepStepActive(session)) return session;
  return skipPhase(markStepCompleted(session), nowMs);
}

/** Applies every deadline up to `nowMs`. A phase starts at the previous deadline, not at the tick. */
export function advanceSession(session, nowMs) {
  if (!isSessionRunning(session)) return session;
  // The system clock was set back, which would otherwise lengthen the countdown.
  if (nowMs < session.phaseStartMs) return shiftPhase(session, nowMs - session.phaseStartMs);
  if (session.deadlineMs === null || nowMs < session.deadlineMs) return session;

  const expiredSession = session.phase === 'exercise' ? markStepCompleted(session) : session;
  return advanceSession(skipPhase(expiredSession, session.deadlineMs), nowMs);
}

/** Counts down to the previous step, or to the first step again. */
export function returnToPreviousStep(session, nowMs) {
  const stepIndex = Math.max(0, session.stepIndex - 1);
  const readyPhase = { phase: 'ready', stepIndex, durationSec: GET_READY_SEC };
  return enterPhase(addPhaseTotals(session, nowMs), readyPhase, nowMs);
}

export function extendRest(session) {
  if (session.phase !== 'rest') return session;
  return { ...session, deadlineMs: session.deadlineMs + REST_EXTENSION_SEC * 1000 };
}

export function pauseSession(session, nowMs) {
  return isSessionRunning(session) ? { ...session, pausedAtMs: nowMs } : session;
}

export function resumeSession(session, nowMs) {
  if (session.pausedAtMs === null) return session;
  return { ...shiftPhase(session, nowMs - session.pausedAtMs), pausedAtMs: null };
}
