import { buildOrder, summarizeOrder } from './orders';

const NO_TOTALS = { totalCents: 0, tripCount: 0 };

export function buildLedgerEntry(overrides) {
  return {
    id: 'entry-1',
    kind: 'earning',
    amountCents: 7500,
    occurredAt: '2027-03-01T10:31:00+11:00',
    availableAt: '2027-03-02T10:31:00+11:00',
    reason: null,
    order: summarizeOrder(buildOrder({ status: 'completed' })),
    payoutId: null,
    payoutMethodLabel: null,
    ...overrides,
  };
}

/** The week of 1 March 2027, for a driver who has earned nothing. */
export function buildEarnings(overrides) {
  return {
    items: [],
    nextCursor: null,
    today: NO_TOTALS,
    thisWeek: NO_TOTALS,
    thisMonth: NO_TOTALS,
    balanceCents: 0,
    withdrawableCents: 0,
    pendingCents: 0,
    fullyAvailableAt: null,
    minimumPayoutCents: 2000,
    hasEntries: false,
    period: {
      kind: 'week',
      firstDay: '2027-03-01',
      lastDay: '2027-03-07',
      previousDate: null,
      nextDate: null,
    },
    periodTotals: NO_TOTALS,
    buckets: [1, 2, 3, 4, 5, 6, 7].map((day) => ({
      ...NO_TOTALS,
      startsAt: `2027-03-0${day}T00:00:00+11:00`,
      isCurrent: day === 2,
    })),
    ...overrides,
  };
}

const STATEMENT = {
  period: {
    kind: 'month',
    firstDay: '2027-03-01',
    lastDay: '2027-03-31',
    previousDate: '2027-02-28',
    nextDate: null,
  },
  totals: {
    tripCount: 1,
    openingBalanceCents: 7500,
    grossCents: 9100,
    commissionCents: -1600,
    adjustmentsCents: -500,
    payoutsCents: -2000,
    feesCents: 0,
    refundsCents: 0,
    closingBalanceCents: 12_500,
    grossGstCents: 827,
    commissionGstCents: 145,
  },
};

export function createEarningsState() {
  return { earnings: buildEarnings() };
}

export const earningsHandlers = {
  'GET /earnings': ({ state }) => state.earnings,
  'GET /statements': () => STATEMENT,
  'GET /statements/document': ({ query }) => ({
    name: 'Landside-statement-March-2027',
    content: `${query.format} content`,
  }),
};
