import { randomBytes } from 'node:crypto';

import {
  applyChanges,
  applyEdit,
  type Edit,
  type EditEntity,
  type EditType,
  type EntityMap,
  getEditEntity,
  parseEdit,
  type RecordSet,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { EDIT_LOADERS } from './loaders/registry.ts';
import { RecordLoader } from './recordLoader.ts';

/** The record that the edit's `id` names, after the edit. */
export type EditResult<Type extends EditType> = Type extends `delete${string}`
  ? undefined
  : EntityMap[EditEntity<Type>];

/** 96 random bits in hexadecimal: messaging apps drop a trailing `-` or `_` from a URL. */
function createSlug(): string {
  return randomBytes(12).toString('hex');
}

/** `edit` must come from `parseEdit`, because loaders put its ids and times into queries. */
export async function loadEditRecords<Type extends EditType>(
  tx: UserTransaction,
  edit: Edit<Type>,
): Promise<RecordSet> {
  const loader = new RecordLoader(tx);
  await EDIT_LOADERS[edit.type](loader, edit);
  return loader.records;
}

/** Validates `edit`, applies its rule and saves every consequence. A refusal is a DomainError. */
export async function executeEdit<Input extends Edit>(
  tx: UserTransaction,
  edit: Input,
): Promise<EditResult<Input['type']>> {
  const parsedEdit = parseEdit(edit);
  const records = await loadEditRecords(tx, parsedEdit);
  const changes = applyEdit(records, parsedEdit, tx.now, { createSlug });
  await tx.saveChanges(changes);
  const table = applyChanges(records, changes)[getEditEntity(edit)];
  return table.get(parsedEdit.id) as EditResult<Input['type']>;
}
