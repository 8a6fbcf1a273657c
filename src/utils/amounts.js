import { formatCurrency } from './formatters';

// A comma is accepted only between groups of thousands, so "20,50" is never read as 2,050.
const AMOUNT_PATTERN = /^(?:A?\$)?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/i;

/** "20", "20.5" or "$1,020.00" → cents. Anything else → null. */
export function parseAmount(text) {
  const [, dollars = '', cents = ''] = text.trim().match(AMOUNT_PATTERN) ?? [];
  if (!dollars && !cents) return null;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** 2000 → "A$20"; 2050 → "A$20.50". */
export function formatShortCurrency(cents) {
  return formatCurrency(cents).replace(/\.00$/, '');
}

/** 64210 → "642.10"; 30000 → "300": the text of an amount input. */
export function formatAmountInput(cents) {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

/** The code of the error that the server would give for `amountCents`, or null. */
export function findAmountErrorCode(amountCents, { minimumPayoutCents, withdrawableCents }) {
  if (amountCents === null) return 'invalid_amount';
  if (amountCents < minimumPayoutCents) return 'payout_below_minimum';
  return amountCents > withdrawableCents ? 'insufficient_balance' : null;
}
