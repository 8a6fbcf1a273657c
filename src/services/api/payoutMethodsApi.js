import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PayoutMethodsResponse']>} */
export function fetchPayoutMethods() {
  return apiClient.get('/payout-methods');
}

/** @returns {Promise<Schemas['PayoutMethodsResponse']>} */
export function setDefaultPayoutMethod(defaultMethodId) {
  return apiClient.put('/payout-methods', { defaultMethodId });
}

/** @returns {Promise<Schemas['PayoutMethodsResponse']>} */
export function removePayoutMethod(methodId) {
  return apiClient.delete(`/payout-methods/${methodId}`);
}

/**
 * @param {Schemas['BankAccountRequest']} request
 * @returns {Promise<Schemas['PayoutMethodResponse']>}
 */
export function addBankAccount(request) {
  return apiClient.post('/bank-accounts', request);
}

/** @returns {Promise<Schemas['CardSetupResponse']>} */
export function createCardSetup(password) {
  return apiClient.post('/card-setups', { password });
}

/** @returns {Promise<Schemas['CardFormResponse']>} */
export function createCardForm(setupId) {
  return apiClient.post(`/card-setups/${setupId}/form`);
}

/** @returns {Promise<Schemas['PayoutMethodResponse']>} */
export function completeCardSetup(setupId) {
  return apiClient.post(`/card-setups/${setupId}/complete`);
}
