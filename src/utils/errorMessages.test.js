import * as features from '../locales/en-AU';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

test('getErrorMessage tells the driver to check the connection after a timeout', () => {
  expect(getErrorMessage({ code: 'timeout' })).toContain('Check your connection');
});

test('getErrorMessage omits the API message of an unknown code', () => {
  const error = { code: 'unmapped_code', message: 'status 418' };

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again in a moment.');
});

test('getFieldErrorMessage returns the generic message for an unknown code', () => {
  expect(getFieldErrorMessage({ code: 'unmapped_code' })).toBe(features.common.fieldErrors.invalid);
});

test.each(['errors', 'fieldErrors'])('each code in %s is defined by one locale file', (section) => {
  const codes = Object.values(features).flatMap((feature) => Object.keys(feature[section] ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
