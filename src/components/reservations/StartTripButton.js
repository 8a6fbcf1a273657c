import { useTranslation } from 'react-i18next';

import { useStartTrip } from '../../hooks/useReservationActions';
import { Button } from '../Button';

export function StartTripButton({ order, ...buttonProps }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useStartTrip(order.id);
  return (
    <Button
      label={t('order.startTrip')}
      isLoading={isPending}
      onPress={() => mutate()}
      {...buttonProps}
    />
  );
}
