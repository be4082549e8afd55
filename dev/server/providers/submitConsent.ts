import type { SeedName } from './types.ts';

type ConsentAnswer = {
  email: string;
  decision?: 'allow' | 'deny';
  withheldScopes?: string[];
  /** Applies only if `email` has no account yet. */
  seed?: SeedName;
};

/** Submits a fake's consent form, and returns the callback URL without requesting it. */
export async function submitConsent(
  authorizationUrl: string,
  { email, decision = 'allow', withheldScopes = [], seed = 'empty' }: ConsentAnswer,
): Promise<string> {
  const body = new URLSearchParams({ email, decision, seed });
  for (const scope of new URL(authorizationUrl).searchParams.get('scope')?.split(' ') ?? []) {
    if (!withheldScopes.includes(scope)) body.append('scope', scope);
  }
  const response = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  const responseText = await response.text();
  const callbackUrl = response.headers.get('Location');
  if (!callbackUrl)
    throw new Error(`Consent failed with status ${response.status}: ${responseText}`);
  return callbackUrl;
}
