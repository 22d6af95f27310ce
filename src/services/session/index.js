// Runs the one active session: applies transitions, ticks, plays cues and stores each change.
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import {
  detectPlaybackEvent,
  getNextTickDelayMs,
  getPlayback,
} from '../../domain/session/playback';
import {
  advanceSession,
  completeRepStep,
  createSession,
  endSession,
  extendRest,
  isSessionRunning,
  pauseSession,
  resumeSession,
  returnToPreviousStep,
  skipPhase,
} from '../../domain/session/stateMachine';
import { deleteDocument, readDocument, writeDocument } from '../../storage/documentRepository';
import { recordSession, SESSION_DOCUMENT } from './recordSession';
import { playSessionCue } from './sessionCues';

// A finished `session` stays in the store until it is recorded; `summary` then replaces it.
const IDLE_STATE = { session: null, playback: null, summary: null, hasSaveFailed: false };

export function createSessionService(services) {
  const { adapters, database, healthWrites, lifecycle, runLogged } = services;
  const store = createStore(() => IDLE_STATE);
  const getNowMs = () => adapters.clock.getTime().getTime();
  let tickTimer;
  let savePromise = null;

  async function recordFinishedSession() {
    store.setState({ hasSaveFailed: false });
    try {
      const summary = await recordSession(services, store.getState().session);
      store.setState({ ...IDLE_STATE, summary });
      healthWrites.flushPendingWrites();
    } catch (error) {
      store.setState({ hasSaveFailed: true });
      throw error;
    } finally {
      savePromise = null;
    }
  }

  /** Concurrent calls share one attempt. Does nothing unless a session is finished. */
  async function saveFinishedSession() {
    if (store.getState().session?.phase !== 'finished') return;
    savePromise ??= recordFinishedSession();
    await savePromise;
  }

  function requestSave() {
    runLogged('Saving the session', saveFinishedSession);
  }

  function publishSession(session, nowMs) {
    const previous = store.getState();
    const playback = getPlayback(session, nowMs);
    store.setState({ session, playback });

    const event = detectPlaybackEvent(previous.playback, playback);
    if (event) playSessionCue(services, event, session);

    clearTimeout(tickTimer);
    if (isSessionRunning(session) && session.deadlineMs !== null) {
      const delayMs = getNextTickDelayMs(session, nowMs);
      tickTimer = setTimeout(() => applyTransition(advanceSession), delayMs);
    }

    if (session === previous.session) return;
    // Stored as paused, so that the time after a killed process never counts.
    runLogged('Storing the session', () =>
      writeDocument(database, SESSION_DOCUMENT, pauseSession(session, nowMs)),
    );
    if (session.phase === 'finished') requestSave();
  }

  /** Applies the deadlines that have passed, then `transition`. */
  function applyTransition(transition) {
    const { session } = store.getState();
    if (!session) return;
    const nowMs = getNowMs();
    const current = advanceSession(session, nowMs);
    publishSession(current.phase === 'finished' ? current : transition(current, nowMs), nowMs);
  }

  return {
    store,
    requestSave,
    pauseSession: () => applyTransition(pauseSession),
    resumeSession: () => applyTransition(resumeSession),
    skipPhase: () => applyTransition(skipPhase),
    returnToPreviousStep: () => applyTransition(returnToPreviousStep),
    extendRest: () => applyTransition(extendRest),
    endSession: () => applyTransition(endSession),
    completeRepStep: () => applyTransition(completeRepStep),

    /** First saves the completed steps of an unfinished session, and rejects if that fails. */
    async startSession(workout) {
      applyTransition(endSession);
      await saveFinishedSession();
      store.setState(IDLE_STATE);
      const nowMs = getNowMs();
      publishSession(createSession({ id: uuid.v4(), workout }, nowMs), nowMs);
    },

    /** Ends the session without a log. Rejects and keeps it, paused, when the write fails. */
    async discardSession() {
      applyTransition(pauseSession);
      await deleteDocument(database, SESSION_DOCUMENT);
      store.setState(IDLE_STATE);
    },

    async load() {
      clearTimeout(tickTimer);
      const session = await readDocument(database, SESSION_DOCUMENT);
      const playback = session && getPlayback(session, getNowMs());
      store.setState({ ...IDLE_STATE, session, playback });
    },

    start() {
      // The process can have ended between the last step and its log.
      requestSave();
      return [
        lifecycle.subscribeToBackground(() => applyTransition(pauseSession)),
        () => clearTimeout(tickTimer),
      ];
    },
  };
}
