export type IdentityProviderName = 'apple' | 'google';

export type Identity = {
  /** The providers that this device and build can use, in display order. */
  providers: readonly IdentityProviderName[];
  /** Resolves to a token that carries `nonce`, or to null when the user cancels. */
  requestIdentityToken: (provider: IdentityProviderName, nonce: string) => Promise<string | null>;
};
