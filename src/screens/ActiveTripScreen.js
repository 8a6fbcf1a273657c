import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { TripInterruption } from '../components/trip/TripInterruption';
import { TripView } from '../components/trip/TripView';
import { useTrip } from '../hooks/useTrip';
import { isNoShow } from '../utils/tripOutcome';

export function ActiveTripScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { query, order, settlementReason, interruptionReason } = useTrip(orderId);
  const isFocused = useIsFocused();
  const isFinished = Boolean(order) && (order.status === 'completed' || isNoShow(order));

  useEffect(() => {
    if (isFinished && isFocused) navigation.replace('TripSummary', { orderId });
  }, [isFinished, isFocused, navigation, orderId]);

  if (interruptionReason) return <TripInterruption reason={interruptionReason} order={order} />;
  if (isFinished) return <Screen />;
  if (!order) {
    return (
      <Screen title={t('trip.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return <TripView order={order} needsSettlement={Boolean(settlementReason)} />;
}
