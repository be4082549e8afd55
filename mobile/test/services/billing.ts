// PLACEHOLDER [pro]
export function createTestBilling() {
  return {};
}
