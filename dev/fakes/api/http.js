import { AxiosError } from 'axios';

import { authenticate, PUBLIC_PATH_PATTERN } from './auth';
import { FakeApiError } from './errors';

const CREATING_ROUTES = ['POST /bank-accounts', 'POST /card-setups', 'POST /payouts'];

function getSuccessStatus(route, responseBody) {
  if (responseBody === undefined) return 204;
  return CREATING_ROUTES.includes(route) ? 201 : 200;
}

function findRoute(handlers, requestLine) {
  for (const route of Object.keys(handlers)) {
    const match = requestLine.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new Error(`The fake API has no handler for ${requestLine}`);
}

/** An axios adapter that answers from `handlers` and appends each request to `requests`. */
export function createHttpAdapter({ state, handlers, requests }) {
  async function runHandler({ method, url, data, headers, params: query = {}, onUploadProgress }) {
    const { route, params } = findRoute(handlers, `${method.toUpperCase()} ${url}`);
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { route, params, query, body, headers, onUploadProgress };
    requests.push(request);
    try {
      if (!PUBLIC_PATH_PATTERN.test(url)) {
        authenticate(state, headers.Authorization?.replace('Bearer ', ''));
      }
      const responseBody = await handlers[route]({ state, ...request });
      return { status: getSuccessStatus(route, responseBody), body: responseBody };
    } catch (error) {
      if (error instanceof FakeApiError) return error;
      throw error;
    }
  }

  return async (config) => {
    if (!state.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const { status, body } = await new Promise((resolve, reject) => {
      const timeoutError = new AxiosError('Timeout exceeded', 'ECONNABORTED', config);
      const timer = setTimeout(() => reject(timeoutError), config.timeout);
      runHandler(config)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
    const headers = { 'x-server-time': new Date(Date.now() + state.clockOffsetMs).toISOString() };
    const response = { status, data: JSON.stringify(body), headers, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
}
