import * as features from '../locales/en-AU';
import { i18n } from '../locales/i18n';

function listKeys(section, code) {
  return Object.keys(features).map((feature) => `${feature}.${section}.${code}`);
}

/**
 * Translates `error.code` with the `errors` section of the locale file that defines it.
 * The API's own `message` is technical and is never shown.
 * @param {{ code?: string }} error
 * @param {object} [values] Interpolation values for the message.
 */
export function getErrorMessage(error, values) {
  return i18n.t([...listKeys('errors', error.code), 'common.errors.unknown'], values);
}

/**
 * Translates one entry of a `validation_error`'s `fields` with the `fieldErrors` sections: by its
 * `code`, or else by the last segment of its `field` ("seats" for "vehicle.seats").
 */
export function getFieldErrorMessage({ field, code }) {
  return i18n.t([
    ...listKeys('fieldErrors', code),
    ...listKeys('fieldErrors', field.split('.').pop()),
    'common.fieldErrors.invalid',
  ]);
}
