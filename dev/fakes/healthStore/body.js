// Sleep, resting heart rate and weight samples. A stored weight is { time, kg }; one that also has
// a clientId belongs to this app, and the others belong to another app.
import { greatest } from 'd3-array';
import { toTimeRange } from '../../../src/domain/dates';
import { HealthPermissionError } from '../../../src/domain/health/HealthPermissionError';

const OTHER_SOURCE_NAME = 'Smart Scale';

function getWeightId({ clientId, time, kg }) {
  return clientId ?? `${time}/${kg}`;
}

export function createBodyMethods({ scenario, fakeStore, simulateCall }) {
  // Entries such as 'read:sleep' or 'write:weight', for a user who granted only some types.
  const { deniedHealthTypes = [] } = scenario;

  const listSamples = {
    sleep: () =>
      (scenario.sleepSamples ?? []).map(({ startTime, endTime, isAsleep = true }) => ({
        startTime: new Date(startTime),
        endTime: new Date(endTime),
        isAsleep,
      })),
    restingHeartRate: () =>
      (scenario.restingHeartRateSamples ?? []).map(({ time, bpm }) => ({
        time: new Date(time),
        bpm,
      })),
    weight: () =>
      fakeStore.getState().weightSamples.map((sample) => ({
        id: getWeightId(sample),
        time: new Date(sample.time),
        kg: sample.kg,
        clientId: sample.clientId ?? null,
        version: sample.version ?? 0,
        sourceName: scenario.provider === 'healthConnect' ? null : OTHER_SOURCE_NAME,
      })),
  };

  async function simulateAccess(accessType, type) {
    return (await simulateCall()) && !deniedHealthTypes.includes(`${accessType}:${type}`);
  }

  /** A denied read rejects on Health Connect and finds nothing on HealthKit. */
  async function readAllSamples(type) {
    if (await simulateAccess('read', type)) return listSamples[type]();
    if (scenario.provider === 'healthConnect') throw new HealthPermissionError('read', type);
    return [];
  }

  async function writeWeights(getNextSamples) {
    if (!(await simulateAccess('write', 'weight'))) {
      throw new HealthPermissionError('write', 'weight');
    }
    fakeStore.setState(({ weightSamples }) => ({ weightSamples: getNextSamples(weightSamples) }));
  }

  return {
    async readSamples(type, range) {
      const { startTime, endTime } = toTimeRange(range);
      return (await readAllSamples(type)).filter(
        (sample) =>
          (sample.endTime ?? sample.time) >= startTime &&
          (sample.startTime ?? sample.time) < endTime,
      );
    },

    readLatestWeight: async () =>
      greatest(await readAllSamples('weight'), ({ time }) => time) ?? null,

    saveWeight: ({ clientId, version, time, kg }) =>
      writeWeights((samples) => {
        const storedSample = samples.find((sample) => sample.clientId === clientId);
        if (storedSample?.version >= version) return samples;
        return [
          ...samples.filter((sample) => sample !== storedSample),
          { time: time.toISOString(), kg, clientId, version },
        ];
      }),

    deleteWeight: (id) =>
      writeWeights((samples) => samples.filter((sample) => getWeightId(sample) !== id)),
  };
}
