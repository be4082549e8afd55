export function createTestAuthBrowser() {
  return { openAuthorization: () => Promise.resolve(null) };
}
