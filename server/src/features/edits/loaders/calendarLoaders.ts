import { slotOffers } from '../../offers/tables.ts';
import { blocks } from '../../planning/tables.ts';
import type { EditLoaders, RecordLoader } from '../recordLoader.ts';
import { loadOpenBlocks } from './blockRelations.ts';

async function loadEventWithBlock(loader: RecordLoader, { id }: { id: string }): Promise<void> {
  await loader.loadRecords('calendar');
  await loader.loadByIds('event', [id]);
  const [block] = await loader.loadByColumn('block', blocks.eventId, [id]);
  await loader.loadByIds('task', [block?.taskId]);
  await loadOpenBlocks(loader, 'taskId', block?.taskId);
}

export const calendarLoaders = {
  updateCalendar: (loader) => loader.loadRecords('calendar'),
  async createEvent(loader, { id }): Promise<void> {
    await loader.loadRecords('calendar');
    await loader.loadByIds('event', [id]);
    await loader.loadByIds('block', [id]);
  },
  updateEvent: loadEventWithBlock,
  async resolveEventWrite(loader, { id }): Promise<void> {
    await loader.loadRecords('calendar');
    await loader.loadByIds('event', [id]);
  },
  async deleteEvent(loader, { id }): Promise<void> {
    await loadEventWithBlock(loader, { id });
    await loader.loadByColumn('slotOffer', slotOffers.eventId, [id]);
  },
} satisfies Partial<EditLoaders>;
