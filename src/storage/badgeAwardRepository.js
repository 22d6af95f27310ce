// BadgeAward rows. `date` is the local date earned, and hijriYear is null unless seasonal.

/** Newest first. */
export async function listBadgeAwards(database) {
  const rows = await database.selectRows('SELECT * FROM badge_awards ORDER BY date DESC, id');
  return rows.map((row) => ({ ...row, isCelebrated: row.isCelebrated === 1 }));
}

/** An award whose id is already stored is left as it is. */
export function insertBadgeAwards(database, awards) {
  return database.insertRows('badge_awards', awards, { onConflict: 'IGNORE' });
}

export function markAwardsCelebrated(database, awardIds) {
  return database.runStatement(
    `UPDATE badge_awards SET is_celebrated = 1 WHERE id IN (${awardIds.map(() => '?').join(', ')})`,
    awardIds,
  );
}
