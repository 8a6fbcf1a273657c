import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useActiveOrder } from './useActiveOrder';
import { useDriverState } from './useDriverState';

/** Opens Active Trip when an order becomes active: accepted, started, or found at launch. */
export function useActiveTripNavigation() {
  const { navigate } = useNavigation();
  // The active order is derived from this query, which refetches only while it is observed.
  useDriverState();
  const orderId = useActiveOrder()?.id;
  useEffect(() => {
    if (orderId) navigate('ActiveTrip', { orderId }, { pop: true });
  }, [navigate, orderId]);
}
