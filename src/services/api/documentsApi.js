import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

// A 10 MB photo takes this long at about 0.7 Mbit/s.
const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['Page_DocumentResponse_']>} */
export function fetchDocuments() {
  return apiClient.get('/me/documents');
}

/**
 * @param {Schemas['DocumentKind']} kind
 * @param {object} file The `file` of a photo from the camera adapter.
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<Schemas['DocumentResponse']>}
 */
export function uploadDocument(kind, file, onProgress) {
  const body = new FormData();
  body.append('file', file);
  return apiClient.put(`/me/documents/${kind}`, body, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
