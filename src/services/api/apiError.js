/**
 * A failed API call. `code` is the server's, or `network_error`, `timeout`, `payload_too_large`,
 * `service_unavailable` or `unknown_error`. The other fields of the error body, such as `fields`
 * and `retryAfterSec`, are properties too. `status` is undefined when no response arrived.
 */
export class ApiError extends Error {
  constructor({ message, ...properties }) {
    super(message ?? properties.code);
    Object.assign(this, properties, { name: 'ApiError' });
  }
}

/** Whether the same request may succeed later: no response arrived, or the server failed. */
export function isTransientError(error) {
  return ['network_error', 'timeout'].includes(error.code) || error.status >= 500;
}

/** Converts an axios error. A proxy's errors, and the server's 413, have no JSON body. */
export function normalizeApiError({ response, code, message }) {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError({ code: isTimeout ? 'timeout' : 'network_error', message });
  }
  const { status, data } = response;
  if (data?.code) return new ApiError({ ...data, status });
  return new ApiError({ code: getCodeForStatus(status), status, message });
}

function getCodeForStatus(status) {
  if (status === 413) return 'payload_too_large';
  return status >= 500 ? 'service_unavailable' : 'unknown_error';
}
