import type * as OpenIdClient from 'openid-client';

import { hashText } from '../../secrets.ts';
import { ProviderError, type ProviderErrorKind } from './providerError.ts';
import { createRequestSender, type RequestSender } from './requestSender.ts';
import { createResponseError } from './responses.ts';
import type {
  AdapterOptions,
  AuthorizationRequest,
  ClientOptions,
  CodeExchange,
  ProviderTokens,
} from './types.ts';

type Library = typeof OpenIdClient;

type FlowOptions = AdapterOptions & {
  issuer: string;
  /** The provider's own parameters of the authorization request, including `scope`. */
  authorizationParameters: Record<string, string>;
  hasRequiredScopes: (grantedScopes: string[]) => boolean;
  /** The provider's own parameters of a token request. `tokens` is absent in the code exchange. */
  getTokenParameters?: (tokens?: ProviderTokens) => Record<string, string>;
};

export type OAuthFlow = {
  createAuthorizationUrl: (request: AuthorizationRequest) => string;
  exchangeCode: (
    exchange: CodeExchange,
  ) => Promise<{ tokens: ProviderTokens; claims?: OpenIdClient.IDToken }>;
  revokeToken: (token: string) => Promise<void>;
  createSender: (options: ClientOptions) => RequestSender;
};

const ERROR_KINDS_BY_CODE = new Map<string, ProviderErrorKind>([
  ['invalid_grant', 'needsReauth'],
  ['invalid_token', 'needsReauth'],
  ['interaction_required', 'needsReauth'],
  ['consent_required', 'needsReauth'],
  ['temporarily_unavailable', 'unavailable'],
]);

function toProviderError(library: Library, error: unknown): ProviderError {
  const { response, cause } = error as { response?: unknown; cause?: unknown };
  const failedResponse = response ?? cause;
  if (!(failedResponse instanceof Response)) {
    return new ProviderError('unavailable', 'The token endpoint gave no valid response.');
  }
  const code = error instanceof library.ResponseBodyError ? error.error : '';
  // Any other 400 or 401 from this endpoint concerns the operator's client, not the user's grant.
  const isClientRefused = [400, 401].includes(failedResponse.status);
  const kind = ERROR_KINDS_BY_CODE.get(code) ?? (isClientRefused ? 'accountError' : undefined);
  return createResponseError(failedResponse, code, kind);
}

/** The authorization code flow with PKCE, for a confidential client. */
export function createOAuthFlow(options: FlowOptions): OAuthFlow {
  const { client, endpoints, timeoutMs } = options;

  async function callEndpoint<Result>(
    sendRequest: (library: Library, configuration: OpenIdClient.Configuration) => Promise<Result>,
  ): Promise<Result> {
    // Loaded on first use, to keep it out of the server's start-up.
    const library = await import('openid-client');
    const configuration = new library.Configuration(
      {
        issuer: options.issuer,
        token_endpoint: endpoints.tokenUrl,
        revocation_endpoint: endpoints.revocationUrl,
      },
      client.clientId,
      client.clientSecret,
    );
    configuration.timeout = timeoutMs / 1000;
    if (endpoints.tokenUrl.startsWith('http:')) library.allowInsecureRequests(configuration);
    return sendRequest(library, configuration).catch((error: unknown) => {
      throw toProviderError(library, error);
    });
  }

  async function refreshTokens(tokens: ProviderTokens): Promise<ProviderTokens> {
    const { refreshToken } = tokens;
    const result = await callEndpoint((library, configuration) =>
      library.refreshTokenGrant(configuration, refreshToken, options.getTokenParameters?.(tokens)),
    );
    // Microsoft returns a new refresh token each time, and Google never does.
    return {
      ...tokens,
      accessToken: result.access_token,
      refreshToken: result.refresh_token ?? refreshToken,
    };
  }

  return {
    createAuthorizationUrl({ redirectUri, state, codeVerifier, loginHint }) {
      const parameters = new URLSearchParams({
        client_id: client.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
        code_challenge: hashText(codeVerifier),
        code_challenge_method: 'S256',
        ...(loginHint ? { login_hint: loginHint } : { prompt: 'select_account' }),
        ...options.authorizationParameters,
      });
      return `${endpoints.authorizationUrl}?${parameters.toString()}`;
    },

    async exchangeCode({ redirectUri, code, codeVerifier }) {
      const callbackUrl = new URL(redirectUri);
      callbackUrl.searchParams.set('code', code);
      const result = await callEndpoint((library, configuration) =>
        library.authorizationCodeGrant(
          configuration,
          callbackUrl,
          {
            pkceCodeVerifier: codeVerifier,
          },
          options.getTokenParameters?.(),
        ),
      );
      const scopes = result.scope?.split(' ');
      // An absent `scope` means that every requested scope was granted.
      const hasScopes = !scopes || options.hasRequiredScopes(scopes);
      if (!hasScopes || !result.refresh_token) {
        throw new ProviderError('missingScope', 'The grant lacks calendar or offline access.');
      }
      const tokens = {
        accessToken: result.access_token,
        refreshToken: result.refresh_token,
        scopes,
      };
      return { tokens, claims: result.claims() };
    },

    revokeToken: (token) =>
      callEndpoint((library, configuration) => library.tokenRevocation(configuration, token)),

    createSender: (clientOptions) =>
      createRequestSender({ ...clientOptions, refreshTokens, timeoutMs }),
  };
}
