import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import { useScreenExit } from '../../hooks/useScreenExit';
import { dialNumber } from '../../utils/dialer';
import { getTimeTextValues } from '../../utils/orderText';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { CancelReservationButton } from '../reservations/CancelReservationButton';
import { Text } from '../Text';

const CLOCK_INTERVAL_MS = 15_000;

/** What the driver can do with a reserved order, apart from starting it. */
export function ReservationOptions({ order }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const isCancellable = useServerTime(CLOCK_INTERVAL_MS) <= Date.parse(order.cancellableUntil);
  return (
    <>
      <ListGroup>
        {order.passengerDialString ? (
          <ListRow
            icon="call-outline"
            title={t('trip.callPassenger')}
            onPress={() => dialNumber(order.passengerDialString)}
          />
        ) : null}
        <ListRow
          icon="headset-outline"
          title={t('trip.contactDispatch')}
          onPress={() => dialNumber(order.dispatchPhone)}
        />
      </ListGroup>
      <CancelReservationButton
        order={order}
        label={t('reservations.cancel.action')}
        variant="danger"
        size="small"
        onCancelled={closeScreen}
      />
      <Text variant="caption" isCentered>
        {isCancellable
          ? t('order.cancellableUntil', getTimeTextValues(order.cancellableUntil))
          : t('order.cancellationClosed')}
      </Text>
    </>
  );
}
