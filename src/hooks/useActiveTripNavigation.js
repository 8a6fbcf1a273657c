import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useActiveOrder } from './useActiveOrder';

/** Opens Active Trip when an order becomes active: accepted, started, or found at launch. */
export function useActiveTripNavigation() {
  const { navigate } = useNavigation();
  const orderId = useActiveOrder()?.id;
  useEffect(() => {
    if (orderId) navigate('ActiveTrip', { orderId }, { pop: true });
  }, [navigate, orderId]);
}
