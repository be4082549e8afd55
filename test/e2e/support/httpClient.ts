import { randomUUID } from 'node:crypto';

export type HttpClient = ReturnType<typeof createHttpClient>;

export function createHttpClient(apiUrl: string, token?: string) {
  /** Resolves for any status. */
  function sendRequest(method: string, path: string, body?: unknown): Promise<Response> {
    return fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
  }

  /** Resolves to the response's JSON, and rejects unless the status is 2xx. */
  async function fetchJson<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null') as Result;
  }

  return { sendRequest, fetchJson };
}
