import type { IconName } from '@Components/Icon';
import type { ColorToken } from '@Constants/Theme';
import { isOfferAwaiting, type SlotOffer } from '@daylark/core';

/** An open offer is `expired` once all of its slots are past. */
export type OfferPhase = 'awaiting' | 'expired' | 'accepted' | 'closed';

export const HOLD_ICON: IconName = 'lock-clock';

export const PHASE_APPEARANCES: Record<OfferPhase, { icon: IconName; color: ColorToken }> = {
  awaiting: { icon: 'send-clock-outline', color: 'primaryText' },
  expired: { icon: 'clock-alert-outline', color: 'textMuted' },
  accepted: { icon: 'calendar-check', color: 'success' },
  closed: { icon: 'archive-outline', color: 'textMuted' },
};

export function getOfferPhase(offer: SlotOffer, now: number): OfferPhase {
  if (offer.status !== 'open') return offer.status;
  return isOfferAwaiting(offer, now) ? 'awaiting' : 'expired';
}
