import { useTranslation } from 'react-i18next';

import { useGuidance } from '../../hooks/useGuidance';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServerTime } from '../../hooks/useServerTime';
import {
  convertToLocalDateTime,
  formatDistance,
  formatDuration,
  formatTime,
} from '../../utils/formatters';
import { joinDetails } from '../../utils/orderText';
import { Text } from '../Text';

const CLOCK_INTERVAL_MS = 10_000;

/** "9 min · 4.8 km · 10:31 am", or the kind of the next stop while there is no route. */
export function ArrivalEstimate({ order }) {
  const { t } = useTranslation();
  const progress = useGuidance((snapshot) => snapshot.progress);
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const isNarrow = useIsNarrowLayout();
  if (!progress || progress.hasArrived) {
    const stopKind = order.status === 'on_board' ? 'dropoff' : 'pickup';
    return <Text variant="title">{t(`guidance.destination.${stopKind}`)}</Text>;
  }

  const { remainingMeters, remainingSeconds } = progress;
  const arrivalAt = convertToLocalDateTime(
    nowMs + remainingSeconds * 1000,
    order.scheduledPickupAt,
  );
  const details = joinDetails([
    !isNarrow && formatDistance(remainingMeters),
    formatTime(arrivalAt),
  ]);
  return (
    <Text variant="title" isTabular>
      {formatDuration(Math.max(1, remainingSeconds / 60))}
      <Text color="textSecondary" isTabular>
        {` · ${details}`}
      </Text>
    </Text>
  );
}
