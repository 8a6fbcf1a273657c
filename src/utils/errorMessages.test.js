import * as features from '../locales/en-AU';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

test('getErrorMessage tells the driver to check the connection after a timeout', () => {
  expect(getErrorMessage({ code: 'timeout' })).toContain('Check your connection');
});

test('getErrorMessage omits the API message of an unknown code', () => {
  const error = { code: 'unmapped_code', message: 'status 418' };

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again in a moment.');
});

test.each([
  ['vehicle.make', 'string_too_long', features.common.fieldErrors.string_too_long],
  ['vehicle.seats', 'unmapped_code', features.profile.fieldErrors.seats],
  ['unmappedField', 'unmapped_code', features.common.fieldErrors.invalid],
])('getFieldErrorMessage picks the most specific text for %s, %s', (field, code, expectedText) => {
  expect(getFieldErrorMessage({ field, code })).toBe(expectedText);
});

test.each(['errors', 'fieldErrors'])('each code in %s is defined by one locale file', (section) => {
  const codes = Object.values(features).flatMap((feature) => Object.keys(feature[section] ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
