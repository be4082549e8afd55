/** The query parameters with which the API redirects to the app after a provider's consent page. */
export type AuthorizationResult = { code?: string; error?: string };

export type AuthBrowser = {
  /** Resolves to null when the user closes the browser. */
  openAuthorization: (url: string) => Promise<AuthorizationResult | null>;
};
