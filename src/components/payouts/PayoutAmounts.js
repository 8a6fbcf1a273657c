import { useTranslation } from 'react-i18next';

import { formatCurrency } from '../../utils/formatters';
import { AmountRow } from '../AmountRow';

/** The amount, fee and received amount of a quote or a payout, with `children` above the total. */
export function PayoutAmounts({ payout, methodKind, children }) {
  const { t } = useTranslation();
  return (
    <>
      <AmountRow label={t('payouts.breakdown.amount')} value={formatCurrency(payout.amountCents)} />
      <AmountRow
        label={t(`payouts.breakdown.fee.${methodKind}`)}
        value={formatCurrency(-payout.feeCents)}
      />
      {children}
      <AmountRow
        label={t('payouts.breakdown.received')}
        value={formatCurrency(payout.receivedCents)}
        isTotal
      />
    </>
  );
}
