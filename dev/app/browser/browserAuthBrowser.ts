import type { AuthBrowser, AuthorizationResult } from '@Types/services';

import { createObservable } from '../state/observable';

type AuthRequest = { url: string; closeBrowser: (result: AuthorizationResult | null) => void };

/** The request that `AuthBrowserSheet` shows. Always null on a phone, which has a real browser. */
export const authRequest = createObservable<AuthRequest | null>(null);

export function createBrowserAuthBrowser(): AuthBrowser {
  return {
    openAuthorization: (url) =>
      new Promise((resolve) => {
        authRequest.setValue({
          url,
          closeBrowser(result) {
            authRequest.setValue(null);
            resolve(result);
          },
        });
      }),
  };
}
