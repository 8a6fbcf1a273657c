import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDriverState } from './useDriverState';

/** Opens Active Trip when an order becomes active: accepted, started, or found at launch. */
export function useActiveTripNavigation() {
  const { navigate } = useNavigation();
  const orderId = useDriverState().data?.activeOrder?.id;
  useEffect(() => {
    if (orderId) navigate('ActiveTrip', { orderId }, { pop: true });
  }, [navigate, orderId]);
}
