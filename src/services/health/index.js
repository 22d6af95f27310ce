// Sleep, resting heart rate, weight and the weight plan. The samples stay in the health store.
import pTimeout from 'p-timeout';
import { HealthPermissionError } from '../../domain/health/HealthPermissionError';

const DEFAULT_WEIGHT_KG = 70;
const LATEST_WEIGHT_TIMEOUT_MS = 1500;

export function createHealthService({ adapters }) {
  const { healthStore, logger } = adapters;

  return {
    /** Resolves with the latest weight for energy estimates, or DEFAULT_WEIGHT_KG. Never rejects. */
    async readLatestWeightKg() {
      try {
        const sample = await pTimeout(healthStore.readLatestWeight(), {
          milliseconds: LATEST_WEIGHT_TIMEOUT_MS,
        });
        return sample?.kg ?? DEFAULT_WEIGHT_KG;
      } catch (error) {
        if (!(error instanceof HealthPermissionError)) {
          logger.logError('healthStore.readLatestWeight failed', error);
        }
        return DEFAULT_WEIGHT_KG;
      }
    },
  };
}
