import { useQuery } from '@tanstack/react-query';

import { fetchRoute } from '../services/api/routesApi';
import { buildRouteLines, decodeRoute } from '../utils/routeGeometry';

// Every offer fetches a route, and the app can run for days.
const CACHE_DURATION_MS = 5 * 60_000;

function selectRouteLines(route) {
  return buildRouteLines(decodeRoute(route));
}

/** The map lines of the trip from pick-up to drop-off; undefined until, or unless, they load. */
export function useTripLines({ id, pickup, dropoff }) {
  return useQuery({
    // A stop moves with a terminal change, and becomes exact once the order is the driver's.
    queryKey: ['tripLines', id, pickup, dropoff],
    queryFn: () => fetchRoute(id, { leg: 'dropoff' }),
    select: selectRouteLines,
    gcTime: CACHE_DURATION_MS,
    meta: { isPersisted: false },
  }).data;
}
