import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { PushService } from '../services/notifications/pushService';
import { getDriverState } from '../services/realtime/driverState';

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
