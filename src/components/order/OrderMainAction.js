import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsStartable } from '../../hooks/useIsStartable';
import { formatCurrency, formatDate } from '../../utils/formatters';
import { Button } from '../Button';
import { ReserveButton } from '../reservations/ReserveButton';
import { StartTripButton } from '../reservations/StartTripButton';

/** Returns `return`, `reserve` or `start`, or null when the order has no main action. */
export function selectMainAction(order, activeOrder) {
  if (order.id === activeOrder?.id) return 'return';
  if (order.canReserve) return 'reserve';
  return order.startableFrom && !order.holdReason ? 'start' : null;
}

/** `action` is a result of `selectMainAction`. */
export function OrderMainAction({ action, order }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isStartable = useIsStartable(order);

  if (action === 'return') {
    const openTrip = () => navigate('ActiveTrip', { orderId: order.id }, { pop: true });
    return <Button label={t('order.returnToTrip')} onPress={openTrip} />;
  }
  if (action === 'reserve') {
    const label = t('reservations.reserveFor', { amount: formatCurrency(order.fare.netCents) });
    return <ReserveButton order={order} label={label} />;
  }
  if (isStartable) return <StartTripButton order={order} />;
  return (
    <Button
      isDisabled
      label={t('order.startableFrom', { time: formatDate(order.startableFrom, 'h:mm a ddd') })}
    />
  );
}
