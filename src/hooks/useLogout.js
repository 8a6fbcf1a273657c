import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { flushPendingUploads, logOut } from '../services/session/authentication';
import { activeOrderStore } from '../services/trip/activeOrder';

/**
 * The logout flow. `confirmation` names the question to ask: `trip_in_progress`, `unsent_uploads`
 * (confirming discards them) or null. Answer it with `confirmLogout` or `cancelLogout`.
 */
export function useLogout() {
  const [confirmation, setConfirmation] = useState(null);
  const { mutate, isPending } = useMutation({
    async mutationFn({ shouldDiscardUploads }) {
      if (shouldDiscardUploads || (await flushPendingUploads())) await logOut();
      else setConfirmation('unsent_uploads');
    },
  });

  function requestLogout() {
    if (activeOrderStore.getState()) setConfirmation('trip_in_progress');
    else mutate({ shouldDiscardUploads: false });
  }

  function confirmLogout() {
    setConfirmation(null);
    mutate({ shouldDiscardUploads: confirmation === 'unsent_uploads' });
  }

  const cancelLogout = () => setConfirmation(null);

  return { confirmation, isPending, requestLogout, confirmLogout, cancelLogout };
}
