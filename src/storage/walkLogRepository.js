// Saved GPS walks, without their routes. `date` is the local date of startedAt.

/** Newest first, with the totals only. */
export function listWalkLogs(database) {
  return database.selectRows(
    `SELECT id, date, started_at, ended_at, active_sec, gap_sec, distance_m, steps, kcal
     FROM walk_logs ORDER BY started_at DESC`,
  );
}

/** Resolves with the whole WalkLog. */
export async function readWalkLog(database, id) {
  const row = await database.selectRow('SELECT * FROM walk_logs WHERE id = ?', [id]);
  if (!row) throw new Error(`walk_logs has no row with id ${id}`);
  const { areStepsEstimated, splitTimesJson, segmentStartsJson, ...totals } = row;
  return {
    ...totals,
    areStepsEstimated: areStepsEstimated === 1,
    splitTimes: JSON.parse(splitTimesJson),
    segmentStarts: JSON.parse(segmentStartsJson),
  };
}

export function toWalkLogRow({ areStepsEstimated, splitTimes, segmentStarts, ...totals }) {
  return {
    ...totals,
    areStepsEstimated: Number(areStepsEstimated),
    splitTimesJson: JSON.stringify(splitTimes),
    segmentStartsJson: JSON.stringify(segmentStarts),
  };
}

export function insertWalkLog(database, walkLog) {
  return database.insertRows('walk_logs', [toWalkLogRow(walkLog)]);
}

export function deleteWalkLog(database, id) {
  return database.runStatement('DELETE FROM walk_logs WHERE id = ?', [id]);
}
