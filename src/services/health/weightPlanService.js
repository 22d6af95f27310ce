// The one weight plan. It is a local document, so its birth year is never synced.
import { calculatePlanProjection, resolvePlanState } from '../../domain/weight/weightPlan';
import { readDocument, writeDocument } from '../../storage/documentRepository';

const WEIGHT_PLAN_DOCUMENT = 'weightPlan';

export function createWeightPlanService({ database, lifecycle, settings }) {
  /** Stores `getNextPlan(plan)` if there is a plan and its state or endDate changes. */
  function changePlanState(getNextPlan) {
    return database.runTransaction(async (transaction) => {
      const plan = await readDocument(transaction, WEIGHT_PLAN_DOCUMENT);
      if (!plan) return;
      const nextPlan = getNextPlan(plan);
      if (nextPlan.state !== plan.state || nextPlan.endDate !== plan.endDate) {
        await writeDocument(transaction, WEIGHT_PLAN_DOCUMENT, nextPlan);
      }
    });
  }

  return {
    /** Resolves with the plan in any state, or null. */
    readWeightPlan: () => readDocument(database, WEIGHT_PLAN_DOCUMENT),

    /** Replaces the plan. `input` is that of calculatePlanProjection. */
    async startWeightPlan(input) {
      const { startKg, targetKg, startDate, heightCm, birthYear } = input;
      if (heightCm !== settings.getSettings().heightCm) await settings.updateSettings({ heightCm });
      await writeDocument(database, WEIGHT_PLAN_DOCUMENT, {
        startKg,
        targetKg,
        weeklyKg: calculatePlanProjection(input).weeklyKg,
        startDate,
        state: 'active',
        endDate: null,
        birthYear,
      });
    },

    stopWeightPlan() {
      const endDate = lifecycle.getToday();
      return changePlanState((plan) => ({ ...plan, state: 'stopped', endDate }));
    },

    updatePlanState: (days) =>
      changePlanState((plan) => resolvePlanState(plan, days, settings.getSettings().units)),
  };
}
