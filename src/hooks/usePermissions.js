import { useMutation } from '@tanstack/react-query';

import { markPermissionsPrompted, permissionsStore } from '../services/permissions';
import { useDriver, useUpdateDriver } from './useDriver';
import { useStore } from './useStore';

/** The state of `permissionsStore`. It is loaded before the navigator shows any screen. */
export function usePermissions() {
  return useStore(permissionsStore);
}

/** Records the prompts on the device and the map consent on the account, which opens Home. */
export function useCompletePermissions() {
  const { data: driver } = useDriver();
  const { mutateAsync: updateDriver } = useUpdateDriver();
  return useMutation({
    async mutationFn() {
      if (!driver?.mapConsentShown) await updateDriver({ mapConsentShown: true });
      await markPermissionsPrompted();
    },
  });
}
