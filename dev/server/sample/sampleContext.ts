import { randomBytes, randomUUID } from 'node:crypto';

import {
  addDays,
  applyChanges,
  applyEdit,
  type Edit,
  type EditFields,
  type EditType,
  getUser,
  type Instant,
  type LocalDate,
  type RecordChange,
  type RecordSet,
  toEpoch,
  toInstant,
  type WallTime,
} from '@daylark/core';

function createSlug(): string {
  return randomBytes(10).toString('hex');
}

/** Collects the sample account's changes in memory, running each edit through the write rules. */
export class SampleContext {
  readonly changes: RecordChange[] = [];

  constructor(
    public records: RecordSet,
    /** Epoch milliseconds. */
    readonly now: number,
    /** The date of the pending plan: today, or tomorrow once the evening is late. */
    readonly planDate: LocalDate,
  ) {}

  addChanges(changes: RecordChange[]): void {
    this.changes.push(...changes);
    this.records = applyChanges(this.records, changes);
  }

  /** Returns the edit's id. `now` backdates the edit. */
  addEdit<Type extends EditType>(
    type: Type,
    fields: EditFields<Type>,
    { id = randomUUID(), now = this.now }: { id?: string; now?: number } = {},
  ): string {
    this.addChanges(applyEdit(this.records, { type, id, fields } as Edit, now, { createSlug }));
    return id;
  }

  /** The date `dayOffset` days after `planDate`. */
  getDate(dayOffset: number): LocalDate {
    return addDays(this.planDate, dayOffset);
  }

  getInstant(date: LocalDate, wallTime: WallTime): Instant {
    return toInstant(toEpoch(date, wallTime, getUser(this.records).timeZone));
  }
}
