import type { MessageStyle } from '@daylark/core';
import type { Client } from '@Store/client';

type OfferStyle = { offerId: string; style: MessageStyle };

/** A preference: the styles of the latest offers sent from this device, newest first. */
const OFFER_STYLES_KEY = 'offerStyles';
const MAX_ENTRY_COUNT = 100;

function listOfferStyles({ store }: Client): OfferStyle[] {
  return (store.getState().preferences[OFFER_STYLES_KEY] as OfferStyle[] | undefined) ?? [];
}

export function findOfferStyle(client: Client, offerId: string): MessageStyle | undefined {
  return listOfferStyles(client).find((entry) => entry.offerId === offerId)?.style;
}

export function saveOfferStyle(client: Client, entry: OfferStyle): void {
  const entries = [entry, ...listOfferStyles(client)].slice(0, MAX_ENTRY_COUNT);
  client.setPreference(OFFER_STYLES_KEY, entries);
}
