// Arithmetic on { latitude, longitude } that stays correct across the 180th meridian.

/** Returns the angle that equals `longitude` and is within 180° of `referenceLongitude`. */
export function wrapLongitude(longitude, referenceLongitude = 0) {
  return longitude - 360 * Math.round((longitude - referenceLongitude) / 360);
}

/** Returns the coordinate at `fraction` of the way between two nearby coordinates. */
export function interpolateCoordinate(from, to, fraction) {
  const longitudeDelta = wrapLongitude(to.longitude - from.longitude);
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * fraction,
    longitude: wrapLongitude(from.longitude + longitudeDelta * fraction),
  };
}
