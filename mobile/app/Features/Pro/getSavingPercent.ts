import type { StoreOffer } from '@Types/services';

/** An annual offer's saving over twelve monthly payments, rounded down so it is never overstated. */
export function getSavingPercent(offer: StoreOffer, offers: readonly StoreOffer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) return 0;
  return Math.max(0, Math.floor(100 - (100 * offer.price) / (12 * monthlyOffer.price)));
}
