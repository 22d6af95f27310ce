// Sleep, resting heart rate, weight and the weight plan. The samples stay in the health store. A
// read of a series resolves with null when the store reports that its permission is missing.
import pTimeout from 'p-timeout';
import { DEFAULT_WEIGHT_KG } from '../../domain/daySummary';
import { HealthPermissionError } from '../../domain/health/HealthPermissionError';
import { buildHeartRateDays } from '../../domain/health/heartRate';
import { getRecentRange } from '../../domain/health/recentRange';
import { buildSleepNights } from '../../domain/health/sleep';
import { getEntryTime } from '../../domain/weight/weightEntry';
import { buildWeightHistory } from '../../domain/weight/weightHistory';
import { EARLIEST_WEIGHT_DATE, isWeightInRange } from '../../domain/weight/weightLimits';
import { createWeightPlanService } from './weightPlanService';

const SLEEP_NIGHT_COUNT = 30;
const HEART_RATE_DAY_COUNT = 90;
const LATEST_WEIGHT_TIMEOUT_MS = 1500;

function ignorePermissionError(error) {
  if (error instanceof HealthPermissionError) return null;
  throw error;
}

export function createHealthService(services) {
  const { adapters, lifecycle, runLogged } = services;
  const { clock, healthStore, logger } = adapters;
  const { updatePlanState, ...weightPlanMethods } = createWeightPlanService(services);

  function readPermittedSamples(type, range) {
    return healthStore.readSamples(type, range).catch(ignorePermissionError);
  }

  return {
    ...weightPlanMethods,

    async readSleepNights(today) {
      // The first night starts on the evening before its date.
      const sampleRange = getRecentRange(today, SLEEP_NIGHT_COUNT + 1);
      const samples = await readPermittedSamples('sleep', sampleRange);
      return samples && buildSleepNights(samples, getRecentRange(today, SLEEP_NIGHT_COUNT));
    },

    async readHeartRateDays(today) {
      const range = getRecentRange(today, HEART_RATE_DAY_COUNT);
      const samples = await readPermittedSamples('restingHeartRate', range);
      return samples && buildHeartRateDays(samples, range);
    },

    /** Also updates the state of the plan, which a sample from any app can reach. */
    async readWeightHistory() {
      const range = { startDate: EARLIEST_WEIGHT_DATE, endDate: lifecycle.getToday() };
      const samples = await readPermittedSamples('weight', range);
      if (!samples) return null;
      const history = buildWeightHistory(samples);
      await runLogged('Updating the weight plan state', () => updatePlanState(history.days));
      return history;
    },

    /** Resolves with the latest weight for energy estimates, or DEFAULT_WEIGHT_KG. Never rejects. */
    async readLatestWeightKg() {
      try {
        const sample = await pTimeout(healthStore.readLatestWeight().catch(ignorePermissionError), {
          milliseconds: LATEST_WEIGHT_TIMEOUT_MS,
        });
        return sample && isWeightInRange(sample.kg) ? sample.kg : DEFAULT_WEIGHT_KG;
      } catch (error) {
        logger.logError('healthStore.readLatestWeight failed', error);
        return DEFAULT_WEIGHT_KG;
      }
    },

    /**
     * Adds a weight, or replaces `storedEntry` in one write. Repeating a `clientId` replaces the
     * earlier attempt, so a retry after a timeout creates no duplicate.
     */
    saveWeight({ clientId, kg, date, storedEntry }) {
      const currentTime = clock.getTime();
      return healthStore.saveWeight({
        clientId,
        version: Math.max(currentTime.getTime(), (storedEntry?.version ?? 0) + 1),
        time: getEntryTime({ date, currentTime, storedTime: storedEntry?.time }),
        kg,
      });
    },

    deleteWeight: (entry) => healthStore.deleteWeight(entry.id),
  };
}
