import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchDriver, updateDriver } from '../services/api/driverApi';
import { queryKeys } from '../services/storage/queryKeys';

export function useDriver() {
  return useQuery({ queryKey: queryKeys.driver, queryFn: fetchDriver });
}

/** A mutation that takes the changed fields of the driver. */
export function useUpdateDriver() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateDriver,
    onSuccess: (driver) => queryClient.setQueryData(queryKeys.driver, driver),
  });
}
