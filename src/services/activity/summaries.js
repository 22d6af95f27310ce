// Derives day summaries and progress. History is rebuilt when its inputs change; a pedometer event
// rebuilds today only.
import { createStore } from 'zustand/vanilla';
import {
  buildDaySummary,
  buildPastDaySummaries,
  buildPastDaySummary,
} from '../../domain/daySummary';
import { calculateProgress, isCountedDate } from '../../domain/progress';
import { hasMetricSource } from '../../domain/storedDays';
import { writeMetDates } from '../../storage/metDateRepository';

export function createSummaries(
  { adapters, database, lifecycle, settings },
  { reader, healthSync, liveSteps },
) {
  const historyStore = createStore(() => ({}));
  const todayStore = createStore(() => ({}));
  // null until the stored records are loaded.
  let metGoals = null;
  let sources;

  function recordMetDates(days) {
    const newlyMetDays = days.filter(
      ({ date, stepGoal, goalMet }) =>
        goalMet && (metGoals[date] ?? 0) < stepGoal && isCountedDate(sources.settings, date),
    );
    if (newlyMetDays.length === 0) return;
    for (const { date, stepGoal } of newlyMetDays) metGoals[date] = stepGoal;
    writeMetDates(database, newlyMetDays).catch((error) => {
      adapters.logger.logError('Storing met dates failed', error);
      // Removing the entries makes the next update write them again.
      for (const { date } of newlyMetDays) delete metGoals[date];
    });
  }

  function updateToday() {
    const { today, pastProgress } = historyStore.getState();
    const summary = buildDaySummary(today, liveSteps.getDisplayedSteps(), sources);
    const progress = calculateProgress(
      [summary],
      { settings: sources.settings, today },
      pastProgress,
    );
    recordMetDates([summary]);
    todayStore.setState({ summary, progress });
  }

  function updateHistory() {
    if (metGoals === null) return;
    const { today } = lifecycle.store.getState();
    const { syncDate } = healthSync.store.getState();
    const storedDays = reader.getStoredDays();
    liveSteps.updateCounter(today);
    sources = {
      settings: settings.getSettings(),
      storedDays,
      pedometerTotals: liveSteps.getPedometerTotals(),
      metGoals,
      hasFloorSource: hasMetricSource(storedDays, 'floors'),
    };
    const pastDays = buildPastDaySummaries(today, sources);
    recordMetDates(pastDays);
    historyStore.setState({
      today,
      storedDays,
      pastDays,
      pastProgress: calculateProgress(pastDays, { settings: sources.settings, today, syncDate }),
      hasStepSource: hasMetricSource(storedDays, 'steps'),
      getPastDaySummary: (date) => buildPastDaySummary(date, sources),
    });
    updateToday();
  }

  function resetMetGoals(storedMetGoals) {
    metGoals = storedMetGoals;
  }

  return { historyStore, todayStore, updateHistory, updateToday, resetMetGoals };
}
