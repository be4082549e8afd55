import {
  applyChanges,
  type EntityMap,
  type EntityName,
  isSameValue,
  type RecordChange,
  type RecordSet,
  selectByField,
} from '../records/index.ts';
import { DomainError } from '../schemas/errors.ts';
import { type Instant, MINUTE_MS, toInstant } from '../time/index.ts';

/** Records by id; null marks a deletion. */
type WriteTable<Entity extends EntityName> = Map<string, EntityMap[Entity] | null>;

export type EditOptions = {
  /** The server's random generator. Without it, a new link's `slug` is empty. */
  createSlug?: () => string;
  /** When the server received the edit, in epoch milliseconds; defaults to `now`. */
  arrivedAt?: number;
};

export type OmissionCause = 'slotTaken' | 'subjectClosed' | 'alreadyScheduled' | 'blockChanged';

/** A block that an accepted edit could not write. `title` is null if its subject was deleted. */
export type OmittedBlock = {
  id: string;
  title: string | null;
  start: Instant;
  end: Instant;
  cause: OmissionCause;
};

/** A shorter wait is network latency or clock skew. */
const MIN_DELAY_MS = MINUTE_MS;

/** Collects one edit's writes over a RecordSet. Reads see earlier writes; no table is copied. */
export class EditContext {
  /** When the user made the edit, in epoch milliseconds. */
  readonly now: number;
  readonly nowInstant: Instant;
  readonly arrivedAt: number;
  /** Whether the edit waited in a queue, so that the user has acted on its result since. */
  readonly isDelayed: boolean;
  readonly omittedBlocks: OmittedBlock[] = [];
  /** Set by a rule whose result is not the record that the edit's `id` names. */
  resultId: string | undefined;
  /** The records before the edit. */
  readonly initialRecords: RecordSet;
  readonly createSlug: () => string;
  private readonly writes = new Map<EntityName, WriteTable<EntityName>>();

  constructor(records: RecordSet, now: number, options: EditOptions = {}) {
    this.createSlug = options.createSlug ?? ((): string => '');
    this.initialRecords = records;
    this.now = now;
    this.nowInstant = toInstant(now);
    this.arrivedAt = options.arrivedAt ?? now;
    this.isDelayed = this.arrivedAt - now >= MIN_DELAY_MS;
  }

  findRecord<Entity extends EntityName>(
    entity: Entity,
    id: string | null | undefined,
  ): EntityMap[Entity] | undefined {
    if (id == null) return undefined;
    const written = this.getWriteTable(entity).get(id);
    return written === undefined ? this.initialRecords[entity].get(id) : (written ?? undefined);
  }

  /** Throws `not_found` naming `field`, the input that held `id`. */
  getRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
    field = 'id',
  ): EntityMap[Entity] {
    const record = this.findRecord(entity, id);
    if (!record) throw new DomainError('not_found', `${field}: no ${entity} has id ${id}.`, field);
    return record;
  }

  /** The server loads the whole table for this; on a large table use `listByField`. */
  listRecords<Entity extends EntityName>(entity: Entity): EntityMap[Entity][] {
    return this.mergeWrites(entity, [...this.initialRecords[entity].values()], () => true);
  }

  /** Lists the records whose `field` holds one of `values`. */
  listByField<Entity extends EntityName>(
    entity: Entity,
    field: keyof EntityMap[Entity] & string,
    values: readonly string[],
  ): EntityMap[Entity][] {
    const matches = selectByField<EntityMap[Entity]>(this.initialRecords[entity], field, values);
    const valueSet = new Set<unknown>(values);
    return this.mergeWrites(entity, matches, (record) => valueSet.has(record[field]));
  }

  /** The records of `entity` that this edit has inserted or updated so far. */
  listWrittenRecords<Entity extends EntityName>(entity: Entity): EntityMap[Entity][] {
    return this.mergeWrites(entity, [], () => true);
  }

  /** The ids of `entity` that this edit has inserted, updated or deleted so far. */
  listWrittenIds(entity: EntityName): string[] {
    return [...this.getWriteTable(entity).keys()];
  }

  assertIdUnused(entity: EntityName, id: string): void {
    if (this.findRecord(entity, id)) {
      throw new DomainError('already_exists', `id: ${entity} ${id} already exists.`, 'id');
    }
  }

  insertRecord<Entity extends EntityName>(entity: Entity, record: EntityMap[Entity]): void {
    this.assertIdUnused(entity, record.id);
    this.putRecord(entity, record);
  }

  /** Inserts or replaces. */
  putRecord<Entity extends EntityName>(entity: Entity, record: EntityMap[Entity]): void {
    this.getWriteTable(entity).set(record.id, record);
  }

  updateRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
    fields: Partial<EntityMap[Entity]>,
  ): EntityMap[Entity] {
    const record = { ...this.getRecord(entity, id), ...fields };
    this.getWriteTable(entity).set(id, record);
    return record;
  }

  deleteRecord(entity: EntityName, id: string): void {
    this.getWriteTable(entity).set(id, null);
  }

  /** One change for each record that differs from its initial state. */
  listChanges(): RecordChange[] {
    const changes: RecordChange[] = [];
    this.writes.forEach((writeTable, entity) => {
      const table = this.initialRecords[entity];
      writeTable.forEach((record, id) => {
        if (isSameValue(table.get(id) ?? null, record)) return;
        changes.push({ entity, id, record } as RecordChange);
      });
    });
    return changes;
  }

  /** Copies the written tables, so call it outside loops. */
  toRecordSet(): RecordSet {
    return applyChanges(this.initialRecords, this.listChanges());
  }

  private mergeWrites<Entity extends EntityName>(
    entity: Entity,
    initialMatches: EntityMap[Entity][],
    predicate: (record: EntityMap[Entity]) => boolean,
  ): EntityMap[Entity][] {
    const writeTable = this.getWriteTable(entity);
    if (writeTable.size === 0) return initialMatches;
    const matches = initialMatches.filter(({ id }) => !writeTable.has(id));
    writeTable.forEach((record) => {
      if (record && predicate(record)) matches.push(record);
    });
    return matches;
  }

  private getWriteTable<Entity extends EntityName>(entity: Entity): WriteTable<Entity> {
    if (!this.writes.has(entity)) this.writes.set(entity, new Map());
    return this.writes.get(entity) as WriteTable<Entity>;
  }
}
