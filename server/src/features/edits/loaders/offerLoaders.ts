import { findOfferedSlot } from '@daylark/core';

import type { EditLoaders, RecordLoader } from '../recordLoader.ts';
import { loadBusyTime } from './loadUnavailableTime.ts';

async function loadOffer(loader: RecordLoader, { id }: { id: string }): Promise<void> {
  await loader.loadByIds('slotOffer', [id]);
}

export const offerLoaders = {
  createSlotOffer: loadOffer,
  updateSlotOffer: loadOffer,
  deleteSlotOffer: loadOffer,
  async acceptSlotOffer(loader, { id, fields: { eventId, start } }): Promise<void> {
    const [offer] = await loader.loadByIds('slotOffer', [id]);
    if (!offer) return;
    await loader.loadByIds('event', [eventId, offer.eventId]);
    await loader.loadByIds('block', [eventId]);
    const slot = findOfferedSlot(offer, Date.parse(start));
    if (slot) await loadBusyTime(loader, slot);
  },
} satisfies Partial<EditLoaders>;
