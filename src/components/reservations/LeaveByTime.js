import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import { formatTime } from '../../utils/formatters';
import { Text } from '../Text';

const CLOCK_INTERVAL_MS = 15_000;

/** Shows nothing for an order that is held or not `assigned`. */
export function LeaveByTime({ order, style }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const { recommendedDepartureAt, holdReason } = order;
  if (!recommendedDepartureAt || holdReason) return null;

  const isDue = nowMs >= Date.parse(recommendedDepartureAt);
  return (
    <Text
      variant="secondary"
      weight="bold"
      color={isDue ? 'warning' : 'text'}
      isTabular
      style={style}
    >
      {t(isDue ? 'order.leaveNow' : 'order.leaveBy', { time: formatTime(recommendedDepartureAt) })}
    </Text>
  );
}
