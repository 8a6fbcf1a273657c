import { apiClient } from './apiClient';

// A two-minute segment is about 500 KB, which takes a minute on the weakest mobile signal.
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {{ id: string, orderId: string, startedAt: string, durationSec: number }} segment
 * @param {object} filePart
 * @returns {Promise<import('../schema').components['schemas']['RecordingResponse']>}
 */
export function putRecording({ id, orderId, startedAt, durationSec }, filePart) {
  const form = new FormData();
  form.append('startedAt', startedAt);
  form.append('durationSec', String(durationSec));
  form.append('file', filePart);
  return apiClient.put(`/orders/${orderId}/recordings/${id}`, form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
