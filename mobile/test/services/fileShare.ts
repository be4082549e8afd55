// PLACEHOLDER [pro]
export function createTestFileShare() {
  return {};
}
