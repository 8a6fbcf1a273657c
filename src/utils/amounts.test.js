import { formatAmountInput, formatShortCurrency, parseAmount } from './amounts';

test.each([
  ['20', 2000],
  ['20.5', 2050],
  ['20.', 2000],
  ['.5', 50],
  ['20.29', 2029],
  ['$1,020.00', 102_000],
  [' A$ 1020 ', 102_000],
])('parseAmount reads %p as %p cents', (text, expectedCents) => {
  expect(parseAmount(text)).toBe(expectedCents);
});

test.each(['', '.', '20,50', '1,02,000', '20.555', '20.5.1', '-20', '1e3', '2 0', 'twenty'])(
  'parseAmount rejects %p',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test.each([0, 5, 2000, 2010, 64_219, 9_999_999])('an input of %p cents parses back', (cents) => {
  expect(parseAmount(formatAmountInput(cents))).toBe(cents);
});

test('formatShortCurrency drops only zero cents', () => {
  expect([2000, 2050].map(formatShortCurrency)).toEqual(['A$20', 'A$20.50']);
});
