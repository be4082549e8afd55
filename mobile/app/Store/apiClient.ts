import { APP_VERSION_HEADER } from '@daylark/core';
import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import appConfig from '../../app.json';

const REQUEST_TIMEOUT_MS = 15_000;
const API_CONTENT_TYPE_PATTERN = /^(application\/json|text\/calendar)\b/;

type ApiClientOptions = {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  createId: () => string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
};

/** A proxy's maintenance page can have status 200, which must not count as an accepted write. */
function assertApiResponse(response: AxiosResponse): AxiosResponse {
  const contentType = response.headers['content-type'];
  if (!response.data || !contentType || API_CONTENT_TYPE_PATTERN.test(String(contentType)))
    return response;
  const message = `The response has the unexpected Content-Type ${String(contentType)}.`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, response.config, null, response);
}

export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const { apiUrl, httpAdapter, createId, getToken, onUnauthorized } = options;
  const api = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { [APP_VERSION_HEADER]: appConfig.expo.version },
  });

  api.interceptors.request.use(
    (config) => {
      const token = getToken();
      if (token) config.headers.setAuthorization(`Bearer ${token}`, false);
      if (config.method !== 'get') config.headers.set('Idempotency-Key', createId(), false);
      return config;
    },
    null,
    // A request must carry the token of the session that made it, not of a later one.
    { synchronous: true },
  );

  api.interceptors.response.use(assertApiResponse, (error: unknown) => {
    const isCurrentTokenRefused =
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (isCurrentTokenRefused) onUnauthorized();
    throw error;
  });

  return api;
}
