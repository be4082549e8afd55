import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  APPROVAL_GRACE_MIN,
  type AssistantAction,
  DomainError,
  type EventPayload,
  isCompleteDraft,
  MINUTE_MS,
  type WeekPlanBlock,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { executeEdit } from '../edits/executeEdit.ts';
import { addNotice, resolveDraft } from './drafts.ts';
import { getDraftRow, saveDraftRow, toAssistantDraft } from './draftStore.ts';
import type { Resolution } from './resolvers/resolution.ts';
import type { DraftRow } from './tables.ts';
import { TEXT } from './text.ts';

async function scheduleBlocks(tx: UserTransaction, blocks: WeekPlanBlock[]): Promise<void> {
  for (const { taskId, goalId, start, end } of blocks) {
    const id = randomUUID();
    await executeEdit(tx, {
      type: 'scheduleBlocks',
      id,
      fields: { taskId, goalId, blocks: [{ id, start, end }] },
    });
  }
}

/** Each edit's schema drops the payload fields that only the card needs. */
function executeAction(tx: UserTransaction, id: string, action: AssistantAction): Promise<unknown> {
  switch (action.actionType) {
    case 'createEvent':
      return executeEdit(tx, { type: 'createEvent', id, fields: action.payload });
    case 'createTask':
      return executeEdit(tx, { type: 'createTask', id, fields: action.payload });
    case 'moveEvent': {
      const { eventId, start, end, allDay } = action.payload;
      return executeEdit(tx, { type: 'updateEvent', id: eventId, fields: { start, end, allDay } });
    }
    case 'deleteEvent':
      return executeEdit(tx, { type: 'deleteEvent', id: action.payload.eventId, fields: {} });
    case 'planWeek':
      return scheduleBlocks(tx, action.payload.blocks);
    case 'query':
      return Promise.resolve();
  }
}

function hasPassedBlock({ actionType, payload }: AssistantAction, now: number): boolean {
  return (
    actionType === 'planWeek' &&
    payload.blocks.some(
      ({ start, end }) =>
        Date.parse(start) < now - APPROVAL_GRACE_MIN * MINUTE_MS || Date.parse(end) <= now,
    )
  );
}

/** Whether the user has seen everything in `current`. A conflict or notice that went away is fine. */
function isShownIn(shown: Resolution, current: Resolution): boolean {
  const { conflicts: shownConflicts = [], ...shownFields } = shown.payload as Partial<EventPayload>;
  const { conflicts = [], ...fields } = current.payload as Partial<EventPayload>;
  return (
    !current.message &&
    isDeepStrictEqual(fields, shownFields) &&
    conflicts.every(({ id }) => shownConflicts.some((conflict) => conflict.id === id)) &&
    (current.notices ?? []).every((notice) => shown.notices?.includes(notice))
  );
}

/**
 * Writes the draft once, if the current records still give the same draft. Otherwise it writes
 * nothing and returns the refreshed draft, whose status is not `confirmed`.
 */
export async function confirmDraft(tx: UserTransaction, id: string): Promise<DraftRow> {
  const row = await getDraftRow(tx.db, tx.user.id, id);
  if (row.status === 'confirmed') return row;
  const draft = toAssistantDraft(row);
  if (row.status !== 'pending' || !isCompleteDraft(draft)) {
    throw new DomainError(
      'invalid_state',
      `Draft ${id} is cancelled, has failed or has an open question.`,
    );
  }

  // The original time keeps "at 1" on the same day when Confirm comes just after one o'clock.
  const referenceTime = hasPassedBlock(draft, tx.now) ? tx.now : Date.parse(row.resolvedAt);
  const current = await resolveDraft(tx, row.interpretation, referenceTime);
  if (!isShownIn(row.resolution, current.resolution)) {
    const refreshedRow = { ...row, ...current };
    return saveDraftRow(
      tx.db,
      current.status === 'failed' ? refreshedRow : addNotice(refreshedRow, TEXT.draftChanged),
    );
  }
  await executeAction(tx, id, draft);
  return saveDraftRow(tx.db, { ...row, status: 'confirmed' });
}
