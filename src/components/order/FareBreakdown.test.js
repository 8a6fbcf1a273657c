import { render, screen } from '@testing-library/react-native';

import { buildOrder } from '../../../testSupport';
import { FareBreakdown } from './FareBreakdown';

function renderLines(fareOverrides, overrides) {
  const fare = { ...buildOrder().fare, ...fareOverrides };
  render(<FareBreakdown order={buildOrder({ fare, ...overrides })} />);
  return screen
    .getAllByText(/./)
    .map((text) => text.props.children)
    .join(' ');
}

test('lists every amount that makes up the net payout', () => {
  expect(renderLines({ waitingCents: 400, netCents: 7900 })).toBe(
    'Fare A$80.00 Tolls A$6.00 Airport fee A$5.00 Waiting A$4.00 ' +
      'Commission (20% of fare) −A$16.00 Net payout A$79.00',
  );
});

test('shows a fractional commission rate', () => {
  expect(renderLines({ commissionRateBps: 1725 })).toContain('Commission (17.25% of fare)');
});

test.each([
  ['operator', 'Cancellation fee'],
  ['no_show', 'No-show fee'],
])('replaces the fare with the fee for cancellationReason=%s', (cancellationReason, label) => {
  const fare = { cancellationFeeCents: 2500, waitingCents: 400, netCents: 2900 };

  expect(renderLines(fare, { status: 'cancelled', cancellationReason })).toBe(
    `${label} A$25.00 Waiting A$4.00 Net payout A$29.00`,
  );
});
