export type IdentityProviderName = 'apple' | 'google';

export type IdentityCredential = {
  identityToken: string;
  /** From Apple only. The server exchanges it for the token that account deletion revokes. */
  authorizationCode?: string;
};

export type Identity = {
  /** The providers that this device and build can use, in display order. */
  providers: readonly IdentityProviderName[];
  /** The credential's token carries `nonce`. Resolves to null when the user cancels. */
  requestCredential: (
    provider: IdentityProviderName,
    nonce: string,
  ) => Promise<IdentityCredential | null>;
};
