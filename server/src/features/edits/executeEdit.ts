import { randomBytes } from 'node:crypto';

import {
  applyChanges,
  applyParsedEdit,
  type Edit,
  type EditEntity,
  type EditType,
  type EntityMap,
  getEditEntity,
  type OmittedBlock,
  parseEdit,
  type RecordChange,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from './recordLoader.ts';

/** The record that the edit's `id` names, after the edit, with the blocks that it omitted. */
export type EditResult<Type extends EditType> = Type extends `delete${string}`
  ? undefined
  : EntityMap[EditEntity<Type>] & { omittedBlocks?: OmittedBlock[] };

/** 96 random bits in hexadecimal: messaging apps drop a trailing `-` or `_` from a URL. */
function createSlug(): string {
  return randomBytes(12).toString('hex');
}

/** `edit` must come from `parseEdit`, because its ids and times go into queries. */
export async function evaluateEdit(
  loader: RecordLoader,
  edit: Edit,
  editedAt = loader.tx.now,
): Promise<{ changes: RecordChange[]; record: unknown }> {
  return loader.runWithRecords((records) => {
    // Read first, so that it is loaded with the rule's first reads.
    records[getEditEntity(edit)].get(edit.id);
    const options = { createSlug, arrivedAt: loader.tx.now };
    const { changes, resultId, omittedBlocks } = applyParsedEdit(records, edit, editedAt, options);
    const record = applyChanges(records, changes)[getEditEntity(edit)].get(resultId);
    return { changes, record: omittedBlocks.length > 0 ? { ...record, omittedBlocks } : record };
  });
}

/** Validates `edit`, applies its rule and saves every consequence. A refusal is a DomainError. */
export async function executeEdit<Input extends Edit>(
  tx: UserTransaction,
  edit: Input,
): Promise<EditResult<Input['type']>> {
  const { changes, record } = await evaluateEdit(
    new RecordLoader(tx),
    parseEdit(edit),
    tx.editedAt,
  );
  await tx.saveChanges(changes);
  return record as EditResult<Input['type']>;
}
