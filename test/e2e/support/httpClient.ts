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

  /** Posts `bytes` as a multipart file, and resolves for any status. */
  function uploadFile(path: string, fieldName: string, bytes: Uint8Array): Promise<Response> {
    const body = new FormData();
    body.append(fieldName, new Blob([new Uint8Array(bytes)]));
    return fetch(apiUrl + path, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body,
    });
  }

  return { sendRequest, fetchJson, uploadFile };
}
