import {
  BACKUP_SCENARIO,
  createEnrollmentRow,
  exportScenario,
  importText,
  readUserData,
  WEIGHT_PLAN,
} from '../../../../test/backupScenario';
import { startServices } from '../../../../test/startServices';
import { writeDocument } from '../../../storage/documentRepository';

function editBackup(text, applyEdit) {
  const backup = JSON.parse(text);
  applyEdit(backup);
  return JSON.stringify(backup);
}

let text;

beforeAll(async () => {
  ({ text } = await exportScenario());
});

test('adds 2 custom workouts when it runs twice', async () => {
  const device = await startServices();

  await importText(device, text);
  await importText(device, text);

  expect((await readUserData(device)).customWorkouts).toHaveLength(2);
});

test('accepts a file that an editor saved with a byte order mark, tabs and CRLF', async () => {
  const { adapters, services } = await startServices();
  const { format, schemaVersion, ...expectedBackup } = JSON.parse(text);
  const indentedText = JSON.stringify(JSON.parse(text), null, '\t');
  adapters.fileSharing.setPickedFile({
    text: `\uFEFF${indentedText.replaceAll('\n', '\r\n')}\r\n`,
  });

  expect((await services.backup.previewImport()).backup).toEqual(expectedBackup);
});

test.each([
  ['a truncated file', 'damaged', () => text.slice(0, 400)],
  [
    'a higher schemaVersion',
    'newerVersion',
    () => editBackup(text, (backup) => (backup.schemaVersion = 2)),
  ],
  ['an empty file', 'notBackup', () => ''],
  ['other JSON', 'notBackup', () => 'null'],
  ['an unknown exercise', 'invalid', () => text.replace('"squat"', '"backflip"')],
  ['an unknown badge', 'invalid', () => text.replaceAll('streak-7', 'streak-8')],
  ['an unknown plan day', 'invalid', () => text.replace('"1-1"', '"99-1"')],
  ['a repeated plan day', 'invalid', () => text.replace('"1-1"', '"1-1","1-1"')],
  ['negative steps', 'invalid', () => text.replace('"steps":1200', '"steps":-1')],
  ['a missing collection', 'invalid', () => editBackup(text, (backup) => delete backup.walkLogs)],
  ['a duplicate id', 'invalid', () => text.replace('"workout-1"', '"workout-2"')],
])('refuses %s as %s and changes nothing', async (_, reason, createText) => {
  const device = await startServices();
  const expectedData = await readUserData(device);

  await expect(importText(device, createText())).rejects.toMatchObject({ reason });

  expect(await readUserData(device)).toEqual(expectedData);
});

test('names the top-level field that has an invalid value', async () => {
  const editedText = editBackup(text, (backup) => (backup.walkLogs[0].date = '11/01/2027'));

  await expect(importText(await startServices(), editedText)).rejects.toMatchObject({
    fieldName: 'walkLogs',
  });
});

test('refuses a file over 20 MB without reading it', async () => {
  const { adapters, services } = await startServices();
  const file = { sizeBytes: 20 * 1024 * 1024 + 1, readText: jest.fn() };
  jest.spyOn(adapters.fileSharing, 'pickTextFile').mockResolvedValue(file);

  await expect(services.backup.previewImport()).rejects.toMatchObject({ reason: 'tooLarge' });

  expect(file.readText).not.toHaveBeenCalled();
});

test('deletes its copy of a refused file', async () => {
  const device = await startServices();
  const deleteTemporaryFiles = jest.spyOn(device.adapters.fileSharing, 'deleteTemporaryFiles');

  await expect(importText(device, 'private notes')).rejects.toMatchObject({ reason: 'notBackup' });

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('ignores an unknown field', async () => {
  const device = await startServices();

  await importText(
    device,
    editBackup(text, (backup) => (backup.walkLogs[0].note = 'park')),
  );

  expect((await readUserData(device)).walkLogs).toHaveLength(1);
});

test('changes nothing when the last table fails', async () => {
  const device = await startServices();
  const expectedData = await readUserData(device);
  await device.connection.execAsync(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON plan_enrollments BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );

  await expect(importText(device, text)).rejects.toThrow('disk full');

  expect(await readUserData(device)).toEqual(expectedData);
});

test.each([
  [['1-1'], { local: 'active', 'enrollment-1': 'abandoned' }],
  [[], { local: 'abandoned', 'enrollment-1': 'active' }],
])(
  'keeps one plan active when the local one has the days %j',
  async (completedDays, expectedStates) => {
    const device = await startServices({
      tableRows: { plan_enrollments: [createEnrollmentRow('local', completedDays)] },
    });

    await importText(device, text);

    const { planEnrollments } = await readUserData(device);
    expect(Object.fromEntries(planEnrollments.map(({ id, state }) => [id, state]))).toEqual(
      expectedStates,
    );
  },
);

test('replaces a missed challenge by the won one', async () => {
  const device = await startServices({ installDate: '2026-12-26' });

  await importText(device, text);

  expect((await readUserData(device)).challenges).toContainEqual(
    BACKUP_SCENARIO.tableRows.challenges[0],
  );
});

test('keeps a won challenge that the backup has as missed', async () => {
  const device = await startServices(BACKUP_SCENARIO);

  await importText(
    device,
    text.replace(
      '"targetSteps":42000,"progressSteps":45000,"state":"won"',
      '"targetSteps":90000,"progressSteps":46000,"state":"missed"',
    ),
  );

  expect((await readUserData(device)).challenges).toContainEqual(
    BACKUP_SCENARIO.tableRows.challenges[0],
  );
});

test('keeps a custom workout that was edited after the export', async () => {
  const row = {
    ...BACKUP_SCENARIO.tableRows.custom_workouts[0],
    name: 'Edited',
    updatedAt: '2027-01-12T10:00:00.000Z',
  };
  const device = await startServices({ tableRows: { custom_workouts: [row] } });

  await importText(device, text);

  expect((await readUserData(device)).customWorkouts.map(({ name }) => name)).toEqual([
    'Edited',
    'Legs',
  ]);
});

test('keeps an active weight plan', async () => {
  const device = await startServices();
  await writeDocument(device.services.database, 'weightPlan', { ...WEIGHT_PLAN, targetKg: 75 });

  await importText(device, text);

  expect((await readUserData(device)).weightPlan.targetKg).toBe(75);
});
