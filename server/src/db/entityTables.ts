import type { EntityMap, EntityName } from '@daylark/core';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { bookingLinks, bookings } from '../features/booking/tables.ts';
import { calendarAccounts, calendars, events } from '../features/calendars/tables.ts';
import { areas, boards, goals, tasks } from '../features/life/tables.ts';
import { slotOffers } from '../features/offers/tables.ts';
import { blocks, dailyPlans } from '../features/planning/tables.ts';
import { entitlements } from '../features/pro/tables.ts';
import { eventSeries } from '../features/repeats/tables.ts';
import { users } from '../features/users/tables.ts';

type SyncedTable = PgTable & { id: PgColumn; version: PgColumn; userId?: PgColumn };

type EntityTable<Field extends PropertyKey> = {
  table: SyncedTable;
  ownerColumn: PgColumn;
  /** The columns that clients receive, by field name. */
  recordColumns: Record<Field, PgColumn>;
};

function defineEntityTable<Table extends SyncedTable, Omitted extends keyof Table['$inferSelect']>(
  table: Table,
  serverOnlyFields: Omitted[],
): EntityTable<Exclude<keyof Table['$inferSelect'], Omitted>> {
  const recordColumns: Record<PropertyKey, PgColumn> = { ...getTableColumns<PgTable>(table) };
  for (const field of serverOnlyFields) delete recordColumns[field];
  return { table, ownerColumn: table.userId ?? table.id, recordColumns };
}

/** Fails to compile when a table lacks a field of its entity's record type. */
export const ENTITY_TABLES: { [Entity in EntityName]: EntityTable<keyof EntityMap[Entity]> } = {
  user: defineEntityTable(users, [
    'version',
    'changeVersion',
    'checkpointId',
    'estimatedRecordCount',
    'estimatedByteCount',
  ]),
  calendarAccount: defineEntityTable(calendarAccounts, ['version']),
  calendar: defineEntityTable(calendars, ['version', 'userId']),
  eventSeries: defineEntityTable(eventSeries, ['version', 'userId']),
  event: defineEntityTable(events, ['version', 'userId']),
  area: defineEntityTable(areas, ['version']),
  board: defineEntityTable(boards, ['version', 'userId']),
  goal: defineEntityTable(goals, ['version', 'userId']),
  task: defineEntityTable(tasks, ['version', 'userId']),
  dailyPlan: defineEntityTable(dailyPlans, ['version']),
  block: defineEntityTable(blocks, ['version']),
  slotOffer: defineEntityTable(slotOffers, ['version']),
  entitlement: defineEntityTable(entitlements, ['version']),
  bookingLink: defineEntityTable(bookingLinks, ['version']),
  booking: defineEntityTable(bookings, [
    'version',
    'userId',
    'guestToken',
    'requestKeyHash',
    'sequence',
    'mailedSequence',
  ]),
};

export function getEntityTable(entity: EntityName): EntityTable<'id'> {
  return ENTITY_TABLES[entity];
}
