import type { ComponentType } from 'react';

export type IdentityProviderName = 'apple' | 'google';

export type IdentityCredential = {
  identityToken: string;
  /** From Apple only. The server exchanges it for the token that account deletion revokes. */
  authorizationCode?: string;
};

export type BrandButtonProps = { isDark: boolean; onPress: () => void };

export type Identity = {
  /** The system's Sign in with Apple button, which is a native view. */
  AppleButton: ComponentType<BrandButtonProps>;
  /** The providers that this device and build can use, in display order. */
  providers: readonly IdentityProviderName[];
  /** The credential's token carries `nonce`. Resolves to null when the user cancels. */
  requestCredential: (
    provider: IdentityProviderName,
    nonce: string,
  ) => Promise<IdentityCredential | null>;
};
