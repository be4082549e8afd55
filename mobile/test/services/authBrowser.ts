// PLACEHOLDER [accounts]
export function createTestAuthBrowser() {
  return {};
}
