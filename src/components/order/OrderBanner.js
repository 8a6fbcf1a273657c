import { useTranslation } from 'react-i18next';

import { dialNumber } from '../../utils/dialer';
import { formatTime } from '../../utils/formatters';
import { Banner } from '../Banner';

/** Returns the `key` under `order.banners` and the `tone`, or null when the order needs none. */
function selectBanner(order, wasUnassigned) {
  const { status, holdReason, hasConflict, cancellationReason, canReserve } = order;
  const isOpen = status === 'open' || status === 'offered';
  if (status === 'completed') return { key: 'completed', tone: 'success' };
  if (status === 'cancelled') return { key: cancellationReason, tone: 'error' };
  if (isOpen && wasUnassigned) return { key: 'unassigned', tone: 'warning' };
  if (isOpen) return canReserve ? null : { key: 'unavailable', tone: 'warning' };
  if (holdReason) return { key: holdReason, tone: 'error', hasDispatchAction: true };
  if (hasConflict) return { key: 'conflict', tone: 'warning', hasDispatchAction: true };
  return null;
}

/** The one thing that the driver most needs to know about the order's state. */
export function OrderBanner({ order, wasUnassigned }) {
  const { t } = useTranslation();
  const banner = selectBanner(order, wasUnassigned);
  if (!banner) return null;

  const values = { time: order.completedAt && formatTime(order.completedAt) };
  return (
    <Banner
      tone={banner.tone}
      title={t(`order.banners.${banner.key}.title`, values)}
      message={t(`order.banners.${banner.key}.message`)}
      actionLabel={t('trip.contactDispatch')}
      onAction={banner.hasDispatchAction ? () => dialNumber(order.dispatchPhone) : undefined}
    />
  );
}
