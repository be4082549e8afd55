// PLACEHOLDER [pro]
export type PurchaseVerifier = object;

export function createPurchaseVerifier(): PurchaseVerifier {
  return {};
}
