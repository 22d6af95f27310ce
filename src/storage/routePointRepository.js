// The route of a walk that is in progress or that the health store does not have yet.

export function insertRoutePoints(database, walkId, points) {
  const rows = points.map((point) => ({
    walkId,
    time: point.time,
    latitude: point.latitude,
    longitude: point.longitude,
    accuracyM: point.accuracyM,
    altitudeM: point.altitudeM,
    altitudeAccuracyM: point.altitudeAccuracyM,
  }));
  return database.insertRows('route_points', rows, { onConflict: 'IGNORE' });
}

/** Oldest first. */
export function listRoutePoints(database, walkId) {
  return database.selectRows(
    `SELECT time, latitude, longitude, accuracy_m, altitude_m, altitude_accuracy_m
     FROM route_points WHERE walk_id = ? ORDER BY time`,
    [walkId],
  );
}

export function deleteRoutePoints(database, walkId) {
  return database.runStatement('DELETE FROM route_points WHERE walk_id = ?', [walkId]);
}
