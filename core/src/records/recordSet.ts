import { deriveRangeIndex } from '../availability/rangeIndex.ts';
import type { Booking, BookingLink } from '../schemas/entities/booking.ts';
import type { Calendar, CalendarAccount, CalendarEvent } from '../schemas/entities/calendar.ts';
import type { Entitlement } from '../schemas/entities/entitlement.ts';
import type { Area, Board, Goal, Task } from '../schemas/entities/life.ts';
import type { SlotOffer } from '../schemas/entities/offer.ts';
import type { Block, DailyPlan } from '../schemas/entities/plan.ts';
import type { EventSeries } from '../schemas/entities/series.ts';
import type { User } from '../schemas/entities/user.ts';
import { filterLayers, writeRecords } from './layeredTable.ts';
import { getTableForRead, PartialTable } from './partialTable.ts';

/** The record type of each entity in the change feed. */
export type EntityMap = {
  user: User;
  calendarAccount: CalendarAccount;
  calendar: Calendar;
  eventSeries: EventSeries;
  event: CalendarEvent;
  area: Area;
  board: Board;
  goal: Goal;
  task: Task;
  dailyPlan: DailyPlan;
  block: Block;
  slotOffer: SlotOffer;
  entitlement: Entitlement;
  bookingLink: BookingLink;
  booking: Booking;
};

export type EntityName = keyof EntityMap;

export type RecordTable<Entity extends EntityName> = ReadonlyMap<string, EntityMap[Entity]>;

/** One user's records by id: all of them in the app, and those that a rule reads on the server. */
export type RecordSet = { readonly [Entity in EntityName]: RecordTable<Entity> };

/** A whole record after a write; `record` is null after a deletion. */
export type RecordChange<Entity extends EntityName = EntityName> = {
  [Name in Entity]: { entity: Name; id: string; record: EntityMap[Name] | null };
}[Entity];

export type ChangePage = { changes: RecordChange[]; cursor: string; hasMore: boolean };

export const EMPTY_RECORD_SET: RecordSet = {
  user: new Map(),
  calendarAccount: new Map(),
  calendar: new Map(),
  eventSeries: new Map(),
  event: new Map(),
  area: new Map(),
  board: new Map(),
  goal: new Map(),
  task: new Map(),
  dailyPlan: new Map(),
  block: new Map(),
  slotOffer: new Map(),
  entitlement: new Map(),
  bookingLink: new Map(),
  booking: new Map(),
};

/** Referenced entities precede the entities that reference them. */
export const ENTITY_NAMES = Object.keys(EMPTY_RECORD_SET) as EntityName[];

function applyTableChanges(
  previousTable: ReadonlyMap<string, unknown>,
  changes: readonly RecordChange[],
): ReadonlyMap<string, unknown> {
  if (previousTable instanceof PartialTable) {
    const { loadedRecords, checkRead } = previousTable as PartialTable<unknown>;
    return new PartialTable(applyTableChanges(loadedRecords, changes), checkRead);
  }
  const table = writeRecords<unknown>(previousTable, changes);
  const changedIds = changes.map(({ id }) => id);
  deriveRangeIndex(previousTable, table, changedIds);
  return table;
}

/** Replaces only the tables that `changes` touch, so the others keep their identity. */
export function applyChanges(records: RecordSet, changes: readonly RecordChange[]): RecordSet {
  if (changes.length === 0) return records;
  const changesByEntity: Partial<Record<EntityName, RecordChange[]>> = {};
  for (const change of changes) (changesByEntity[change.entity] ??= []).push(change);
  const changedTables = Object.entries(changesByEntity).map(([entity, tableChanges]) => [
    entity,
    applyTableChanges(records[entity as EntityName], tableChanges),
  ]);
  return { ...records, ...Object.fromEntries(changedTables) } as RecordSet;
}

export function toUpsert<Entity extends EntityName>(
  entity: Entity,
  record: EntityMap[Entity],
): RecordChange<Entity> {
  return { entity, id: record.id, record };
}

export function toDeletion<Entity extends EntityName>(
  entity: Entity,
  id: string,
): RecordChange<Entity> {
  return { entity, id, record: null };
}

export function getUser(records: Pick<RecordSet, 'user'>): User {
  const [user] = records.user.values();
  if (!user) throw new Error('records.user is empty; expected exactly one user.');
  return user;
}

/** Filters a table without copying its values into an intermediate array. */
export function filterRecords<Value>(
  table: ReadonlyMap<string, Value>,
  predicate: (record: Value) => boolean,
): Value[] {
  const matches: Value[] = [];
  table.forEach((record) => {
    if (predicate(record)) matches.push(record);
  });
  return matches;
}

/** Selects the records whose `field` holds one of `values`. Unlike a scan, the server loads only those. */
export function selectByField<Value extends { id: string }>(
  table: ReadonlyMap<string, Value>,
  field: keyof Value & string,
  values: readonly string[],
): Value[] {
  if (values.length === 0) return [];
  const [firstValue] = values;
  const valueSet = new Set<unknown>(values);
  return filterLayers(
    getTableForRead(table, { kind: 'field', field, values }),
    values.length === 1
      ? (record) => record[field] === firstValue
      : (record) => valueSet.has(record[field]),
  );
}

const unsettledEventCache = new WeakMap<object, CalendarEvent[]>();

/** The events whose write is pending, has failed or was overridden, in no order. */
export function listUnsettledEvents(table: RecordTable<'event'>): CalendarEvent[] {
  return filterLayers(
    table,
    ({ writeStatus, overriddenEdit }) => writeStatus !== 'synced' || overriddenEdit !== null,
    unsettledEventCache,
  );
}

/** `records` without the checks of partial tables, for a search among preselected candidates. */
export function getUncheckedRecords(records: RecordSet): RecordSet {
  const tables = Object.entries(records).map(([entity, table]) => [
    entity,
    table instanceof PartialTable ? table.loadedRecords : table,
  ]);
  return Object.fromEntries(tables) as RecordSet;
}
