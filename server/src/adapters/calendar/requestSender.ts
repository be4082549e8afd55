import { ProviderError } from './providerError.ts';
import type { ProviderResponse } from './responses.ts';
import type { ClientOptions, ProviderTokens } from './types.ts';

export type RequestOptions = { headers: Record<string, string>; signal: AbortSignal };

/** Resolves for every HTTP status, and rejects only when no complete response arrives. */
export type ProviderRequest = (options: RequestOptions) => Promise<ProviderResponse>;

export type RequestSender = (request: ProviderRequest) => Promise<ProviderResponse>;

type SenderOptions = ClientOptions & {
  refreshTokens: (tokens: ProviderTokens) => Promise<ProviderTokens>;
  timeoutMs: number;
};

export async function sendWithToken(
  request: ProviderRequest,
  accessToken: string,
  { timeoutMs, signal }: Pick<SenderOptions, 'timeoutMs' | 'signal'>,
): Promise<ProviderResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await request({
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
  } catch {
    // The cause is omitted because it holds the request, with its token and calendar id.
    const outcome = timeoutSignal.aborted ? `timed out after ${timeoutMs} ms` : 'got no response';
    throw new ProviderError('unavailable', `The request to the provider ${outcome}.`);
  }
}

/** After a 401 the sender refreshes the tokens and repeats the request, once. */
export function createRequestSender(options: SenderOptions): RequestSender {
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;

  async function replaceTokens(): Promise<void> {
    const refreshedTokens = await options.refreshTokens(tokens);
    await options.saveTokens(refreshedTokens);
    tokens = refreshedTokens;
  }

  return async (request) => {
    const usedTokens = tokens;
    const response = await sendWithToken(request, usedTokens.accessToken, options);
    if (response.status !== 401) return response;
    // Concurrent requests share one refresh.
    if (tokens === usedTokens) {
      await (pendingRefresh ??= replaceTokens().finally(() => (pendingRefresh = null)));
    }
    return sendWithToken(request, tokens.accessToken, options);
  };
}
