// Replaces the app's own records with those of a scenario.
import { toLocalDate } from '../../src/domain/dates';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { ONBOARDING_DOCUMENT, SETTINGS_DOCUMENT } from '../../src/services/settingsService';
import { openAppDatabase } from '../../src/storage/database';
import { deleteAllRows } from '../../src/storage/deleteAllRows';
import { writeDocument } from '../../src/storage/documentRepository';

function buildSettings(scenario) {
  const startTime = new Date(scenario.startTime);
  const installDate = scenario.installDate ?? toLocalDate(startTime);
  const stepGoal = scenario.settings.stepGoal ?? DEFAULT_SETTINGS.stepGoal;
  return {
    ...DEFAULT_SETTINGS,
    installDate,
    goalHistory: [{ effectiveDate: installDate, stepGoal }],
    updatedAt: startTime.toISOString(),
    ...scenario.settings,
    reminder: { ...DEFAULT_SETTINGS.reminder, ...scenario.settings.reminder },
  };
}

export async function seedDatabase(openDatabase, scenario) {
  const database = await openAppDatabase(openDatabase);
  await database.runTransaction(async (transaction) => {
    await deleteAllRows(transaction);
    if (scenario.settings) {
      await writeDocument(transaction, SETTINGS_DOCUMENT, buildSettings(scenario));
      await writeDocument(transaction, ONBOARDING_DOCUMENT, true);
    }
    for (const [tableName, rows] of Object.entries(scenario.tableRows ?? {})) {
      await transaction.insertRows(tableName, rows);
    }
  });
}
