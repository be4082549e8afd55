import axios, { type AxiosInstance, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientOptions = {
  apiUrl: string;
  createId: () => string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
};

export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const { apiUrl, createId, getToken, onUnauthorized } = options;
  const api = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  api.interceptors.request.use(
    (config) => {
      const token = getToken();
      if (token) config.headers.setAuthorization(`Bearer ${token}`);
      if (config.method !== 'get') config.headers.set('Idempotency-Key', createId(), false);
      return config;
    },
    null,
    // A request must carry the token of the session that made it, not of a later one.
    { synchronous: true },
  );

  api.interceptors.response.use(null, (error: unknown) => {
    const isCurrentTokenRefused =
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (isCurrentTokenRefused) onUnauthorized();
    throw error;
  });

  return api;
}
