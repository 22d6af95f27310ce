// Challenge rows. basis, basisSteps and level record how targetSteps was set. progressSteps covers
// completed days only.

/** Newest first. */
export function listChallenges(database) {
  return database.selectRows('SELECT * FROM challenges ORDER BY end_date DESC, period');
}

export function writeChallenges(database, challenges) {
  return database.insertRows('challenges', challenges, { onConflict: 'REPLACE' });
}
