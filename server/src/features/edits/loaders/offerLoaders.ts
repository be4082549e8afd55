import { findOfferedSlot, toInterval } from '@daylark/core';

import { bookingLinks } from '../../booking/tables.ts';
import type { EditLoaders, RecordLoader } from '../recordLoader.ts';
import { loadBusyTime } from './loadUnavailableTime.ts';

async function loadOffer(loader: RecordLoader, { id }: { id: string }): Promise<void> {
  await loader.loadByIds('slotOffer', [id]);
}

export const offerLoaders = {
  createSlotOffer: loadOffer,
  updateSlotOffer: loadOffer,
  async deleteSlotOffer(loader, { id }): Promise<void> {
    await loadOffer(loader, { id });
    await loader.loadByColumn('bookingLink', bookingLinks.offerId, [id]);
  },
  async acceptSlotOffer(loader, { id, fields: { eventId, start, end } }): Promise<void> {
    const [offer] = await loader.loadByIds('slotOffer', [id]);
    if (!offer) return;
    await loader.loadByIds('event', [eventId, offer.eventId]);
    await loader.loadByIds('block', [eventId]);
    const slot = end ? toInterval({ start, end }) : findOfferedSlot(offer, Date.parse(start));
    if (slot) await loadBusyTime(loader, slot);
  },
} satisfies Partial<EditLoaders>;
