// PLACEHOLDER [accounts]
export type AuthBrowser = object;
