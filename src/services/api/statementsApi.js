import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {import('../schema').operations['get_statement']['parameters']['query']} params
 * @returns {Promise<Schemas['StatementResponse']>}
 */
export function fetchStatement(params) {
  return apiClient.get('/statements', { params });
}

/**
 * @param {import('../schema').operations['get_statement_document']['parameters']['query']} params
 * @returns {Promise<Schemas['StatementDocument']>}
 */
export function fetchStatementDocument(params) {
  return apiClient.get('/statements/document', { params });
}
