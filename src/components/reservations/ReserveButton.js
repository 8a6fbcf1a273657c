import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReserveOrder } from '../../hooks/useReservationActions';
import { getOrderTextValues } from '../../utils/orderText';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

/** Reserves `order` with one tap, and names the reservation that it overlaps, if there is one. */
export function ReserveButton({ order, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending, error, reset } = useReserveOrder(order.id);
  const conflictingOrder = error?.conflictingOrder;

  function openConflictingOrder() {
    reset();
    navigation.push('OrderDetail', { orderId: conflictingOrder.id });
  }

  return (
    <>
      <Button isLoading={isPending} onPress={() => mutate()} {...buttonProps} />
      {conflictingOrder ? (
        <ConfirmDialog
          isVisible
          icon="time"
          title={t('reservations.overlap.title')}
          message={t('reservations.overlap.message', getOrderTextValues(conflictingOrder))}
          confirmLabel={t('reservations.overlap.view')}
          cancelLabel={t('common.close')}
          onConfirm={openConflictingOrder}
          onCancel={reset}
        />
      ) : null}
    </>
  );
}
