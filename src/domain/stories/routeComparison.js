// Compares a walked distance with the straight line between two well-known places.
import { getDistance } from 'geolib';
import comparisonRoutes from '../../data/comparisonRoutes.json';

/**
 * Returns { origin, destination, lengthM, repeatCount } for the longest route that distanceM
 * covers. A distance below every route gets the shortest one, with a repeatCount of 0.
 */
export function findComparisonRoute(distanceM) {
  const { places, routes } = comparisonRoutes;
  const measuredRoutes = routes
    .map((route) => ({
      ...route,
      lengthM: getDistance(places[route.origin], places[route.destination]),
    }))
    .sort((first, second) => first.lengthM - second.lengthM);
  const route = measuredRoutes.findLast(({ lengthM }) => lengthM <= distanceM) ?? measuredRoutes[0];
  return { ...route, repeatCount: Math.floor(distanceM / route.lengthM) };
}
