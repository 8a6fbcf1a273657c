import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelReservation } from '../../hooks/useReservationActions';
import { getServerTimeMs } from '../../services/serverClock';
import { dialNumber } from '../../utils/dialer';
import { getOrderTextValues } from '../../utils/orderText';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before it cancels. After `cancellableUntil`, it explains the limit and offers dispatch. */
export function CancelReservationButton({ order, onCancelled, ...buttonProps }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const { mutate, isPending } = useCancelReservation(order.id, onCancelled);
  const closeDialog = () => setDialog(null);

  function openDialog() {
    setDialog(getServerTimeMs() <= Date.parse(order.cancellableUntil) ? 'confirm' : 'too_late');
  }

  function cancelReservation() {
    mutate(undefined, {
      onSettled: (_data, error) =>
        setDialog(error?.code === 'cancellation_window_closed' ? 'too_late' : null),
    });
  }

  function callDispatch() {
    closeDialog();
    return dialNumber(order.dispatchPhone);
  }

  return (
    <>
      <Button onPress={openDialog} {...buttonProps} />
      <ConfirmDialog
        isVisible={dialog === 'confirm'}
        icon="close-circle"
        title={t('reservations.cancel.title')}
        message={t('reservations.cancel.message', getOrderTextValues(order))}
        confirmLabel={t('reservations.cancel.confirm')}
        cancelLabel={t('reservations.cancel.keep')}
        isDestructive
        isLoading={isPending}
        onConfirm={cancelReservation}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={dialog === 'too_late'}
        icon="headset"
        title={t('reservations.cancelClosed.title')}
        message={t('reservations.cancelClosed.message')}
        confirmLabel={t('trip.contactDispatch')}
        cancelLabel={t('reservations.cancel.keep')}
        onConfirm={callDispatch}
        onCancel={closeDialog}
      />
    </>
  );
}
