import { slotOffers } from '../../offers/tables.ts';
import type { EditLoaders, RecordLoader } from '../recordLoader.ts';

async function loadLink(loader: RecordLoader, { id }: { id: string }): Promise<void> {
  await loader.loadRecords('calendar');
  await loader.loadByIds('bookingLink', [id]);
}

/** Loads what `applyCancellation` reads. */
export async function loadBookingWithEvent(
  loader: RecordLoader,
  { id }: { id: string },
): Promise<void> {
  const [booking] = await loader.loadByIds('booking', [id]);
  await loader.loadByIds('event', [booking?.eventId]);
  await loader.loadByColumn('slotOffer', slotOffers.eventId, [booking?.eventId]);
}

export const bookingLoaders = {
  createBookingLink: loadLink,
  updateBookingLink: loadLink,
  deleteBookingLink: loadLink,
  cancelBooking: loadBookingWithEvent,
} satisfies Partial<EditLoaders>;
