import { i18n } from '../locales/i18n';
import { formatCurrency } from './formatters';
import { joinDetails } from './orderText';

export const METHOD_ICONS = { bank: 'business', card: 'flash' };

export const STATUS_STYLES = {
  requested: { tone: 'info', icon: 'time' },
  processing: { tone: 'primary', icon: 'paper-plane' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
};

/** "A$1.50 fee · Within minutes" for the entry of `terms` that applies to `kind`. */
export function formatTerms(terms, kind) {
  const { feeCents, arrivalEstimate } = terms.find((entry) => entry.kind === kind);
  return joinDetails([
    feeCents
      ? i18n.t('payouts.fee', { amount: formatCurrency(feeCents) })
      : i18n.t('payouts.noFee'),
    i18n.t(`payouts.arrival.${arrivalEstimate}`),
  ]);
}
