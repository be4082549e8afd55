import { randomBytes } from 'node:crypto';

import {
  applyChanges,
  applyParsedEdit,
  type Edit,
  type EditEntity,
  type EditType,
  type EntityMap,
  getEditEntity,
  parseEdit,
  type RecordChange,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from './recordLoader.ts';

/** The record that the edit's `id` names, after the edit. */
export type EditResult<Type extends EditType> = Type extends `delete${string}`
  ? undefined
  : EntityMap[EditEntity<Type>];

/** 96 random bits in hexadecimal: messaging apps drop a trailing `-` or `_` from a URL. */
function createSlug(): string {
  return randomBytes(12).toString('hex');
}

/** `edit` must come from `parseEdit`, because its ids and times go into queries. */
export async function evaluateEdit(
  loader: RecordLoader,
  edit: Edit,
): Promise<{ changes: RecordChange[]; record: unknown }> {
  return loader.runWithRecords((records) => {
    // Read first, so that it is loaded with the rule's first reads.
    records[getEditEntity(edit)].get(edit.id);
    const changes = applyParsedEdit(records, edit, loader.tx.now, { createSlug });
    return { changes, record: applyChanges(records, changes)[getEditEntity(edit)].get(edit.id) };
  });
}

/** Validates `edit`, applies its rule and saves every consequence. A refusal is a DomainError. */
export async function executeEdit<Input extends Edit>(
  tx: UserTransaction,
  edit: Input,
): Promise<EditResult<Input['type']>> {
  const { changes, record } = await evaluateEdit(new RecordLoader(tx), parseEdit(edit));
  await tx.saveChanges(changes);
  return record as EditResult<Input['type']>;
}
