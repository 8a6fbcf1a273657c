import { useQuery } from '@tanstack/react-query';

import { fetchAirports } from '../services/api/airportsApi';

/** The operator's airports, or none until they have loaded. */
export function useAirports() {
  return useQuery({ queryKey: ['airports'], queryFn: fetchAirports }).data?.items ?? [];
}
