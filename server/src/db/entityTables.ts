import type { EntityMap, EntityName } from '@daylark/core';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { calendarAccounts, calendars, events } from '../features/calendars/tables.ts';
import { areas, boards, goals, tasks } from '../features/life/tables.ts';
import { blocks, dailyPlans } from '../features/plans/tables.ts';
import { users } from '../features/users/tables.ts';

type SyncedTable = PgTable & { id: PgColumn; version: PgColumn; userId?: PgColumn };

type EntityTable<Row> = {
  table: SyncedTable & { $inferSelect: Row };
  ownerColumn: PgColumn;
  /** The columns that clients receive, by field name. */
  recordColumns: Record<string, PgColumn>;
};

function defineEntityTable<Table extends SyncedTable, Omitted extends keyof Table['$inferSelect']>(
  table: Table,
  serverOnlyFields: Omitted[],
): EntityTable<Omit<Table['$inferSelect'], Omitted>> {
  const omittedFields = new Set<PropertyKey>(serverOnlyFields);
  const columnEntries = Object.entries<PgColumn>(getTableColumns<PgTable>(table));
  return {
    table,
    ownerColumn: table.userId ?? table.id,
    recordColumns: Object.fromEntries(columnEntries.filter(([field]) => !omittedFields.has(field))),
  };
}

/** Fails to compile when a table lacks a field of its entity's record type. */
export const ENTITY_TABLES: { [Entity in EntityName]: EntityTable<EntityMap[Entity]> } = {
  user: defineEntityTable(users, ['version', 'changeVersion', 'checkpointId']),
  calendarAccount: defineEntityTable(calendarAccounts, ['version']),
  calendar: defineEntityTable(calendars, ['version', 'userId']),
  event: defineEntityTable(events, ['version', 'userId']),
  area: defineEntityTable(areas, ['version']),
  board: defineEntityTable(boards, ['version', 'userId']),
  goal: defineEntityTable(goals, ['version', 'userId']),
  task: defineEntityTable(tasks, ['version', 'userId']),
  dailyPlan: defineEntityTable(dailyPlans, ['version']),
  block: defineEntityTable(blocks, ['version']),
};

export function getEntityTable(entity: EntityName): EntityTable<object> {
  return ENTITY_TABLES[entity];
}
