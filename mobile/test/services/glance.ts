// PLACEHOLDER [glance]
export function createTestGlance() {
  return {};
}
