import { DAY_WINDOWS, OFFER_STATUSES, type SlotOffer } from '@daylark/core';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';
import { createSyncColumns, createSyncIndex } from '../../db/userColumns.ts';

export const slotOffers = pgTable(
  'slot_offers',
  {
    ...createSyncColumns(),
    label: text(),
    slots: jsonb().$type<SlotOffer['slots']>().notNull(),
    durationMin: integer().notNull(),
    isJoined: boolean().notNull(),
    windows: text({ enum: DAY_WINDOWS }).array().notNull(),
    includesWeekends: boolean().notNull(),
    recipientTimeZone: text(),
    message: text().notNull(),
    status: text({ enum: OFFER_STATUSES }).notNull(),
    holdUntil: instant(),
    eventId: uuid(),
    sentAt: instant().notNull(),
  },
  (table) => [
    createSyncIndex(table),
    index().on(table.userId, table.holdUntil),
    index().on(table.eventId),
  ],
);
