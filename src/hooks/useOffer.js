import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { isTransientError } from '../services/api/apiError';
import { acceptOffer, declineOffer } from '../services/api/offersApi';
import { reportError } from '../services/errorReporting';
import { cacheOrder } from '../services/realtime/driverState';
import { getServerTimeMs } from '../services/serverClock';
import { queryKeys } from '../services/storage/queryKeys';
import { showErrorToast } from '../utils/toast';
import { useActiveOrder } from './useActiveOrder';
import { useAdapters } from './useAdapters';
import { useDriverState } from './useDriverState';

function getOfferRemainingMs(offer) {
  return Math.max(0, Date.parse(offer.expiresAt) - getServerTimeMs());
}

/** The offer to show, or null, and the driver's two answers to it. */
export function useOffer() {
  const { haptics } = useAdapters();
  const queryClient = useQueryClient();
  const serverOffer = useDriverState().data?.offer;
  // The server sends offers during a trip that it has interrupted with the passenger on board.
  const cachedOffer = useActiveOrder() ? null : serverOffer;
  // Kept here because a refetch returns the offer until the server has recorded its result.
  const [closedOfferId, setClosedOfferId] = useState(null);

  const acceptance = useMutation({
    mutationFn: (offer) => acceptOffer(offer.id),
    onSuccess(order, offer) {
      haptics.play('success');
      setClosedOfferId(offer.id);
      cacheOrder(order);
    },
    onError(error, offer) {
      haptics.play('warning');
      showErrorToast(error);
      // After a lost response the order may be the driver's, and a second tap is safe.
      if (!isTransientError(error)) setClosedOfferId(offer.id);
      queryClient.invalidateQueries({ queryKey: queryKeys.driverState });
    },
  });

  const isOpen =
    cachedOffer && cachedOffer.id !== closedOfferId && getOfferRemainingMs(cachedOffer) > 0;
  const openOffer = isOpen ? cachedOffer : null;

  // The timer closes the sheet when the network cannot deliver `offer_expired`.
  useEffect(() => {
    if (!openOffer) return;
    const timer = setTimeout(() => setClosedOfferId(openOffer.id), getOfferRemainingMs(openOffer));
    return () => clearTimeout(timer);
  }, [openOffer]);

  function decline() {
    if (!openOffer || acceptance.isPending) return;
    setClosedOfferId(openOffer.id);
    // An offer that the server never hears about expires by itself.
    declineOffer(openOffer.id).catch(reportError);
  }

  return {
    // An offer that expires while its acceptance is in flight stays until the server answers.
    offer: acceptance.isPending ? acceptance.variables : openOffer,
    isAccepting: acceptance.isPending,
    accept: () => acceptance.mutate(openOffer),
    decline,
  };
}
