// PLACEHOLDER [pro]
import type { PurchaseVerifier } from '@daylark/server/src/adapters/purchaseVerifier.ts';
import type { Clock } from '@daylark/server/src/dependencies.ts';

export function createSandboxPurchaseVerifier(_clock: Clock): PurchaseVerifier {
  return {};
}
