import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getDriverState } from '../services/driverState';
import { PushService } from '../services/pushService';

/** Opens the order of a tapped notification, or Home while that order is on offer. */
export function useNotificationTaps() {
  const { navigate } = useNavigation();
  useEffect(
    () =>
      PushService.onTap((orderId) => {
        if (getDriverState().offer?.orderId === orderId) {
          navigate('Tabs', { screen: 'Home' }, { pop: true });
        } else {
          navigate('OrderDetail', { orderId });
        }
      }),
    [navigate],
  );
}
