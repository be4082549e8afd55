import { randomUUID } from 'node:crypto';

import {
  type AssistantDraftStatus,
  DomainError,
  isWithinLimit,
  TIER_LIMITS,
  toInstant,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import type { Interpretation, Reply } from '../../language/interpretation.ts';
import { countUsedRequests, getChoiceId, getDraftRow, saveDraftRow } from './draftStore.ts';
import { getCorrectionChanges } from './resolvers/getCorrectionChanges.ts';
import { getReplyChanges } from './resolvers/getReplyChanges.ts';
import { isNewRequest } from './resolvers/isNewRequest.ts';
import type { Question, Resolution } from './resolvers/resolution.ts';
import { resolveWithRecords } from './resolveWithRecords.ts';
import type { DraftRow } from './tables.ts';
import { TEXT } from './text.ts';

type ResolvedFields = Pick<DraftRow, 'status' | 'interpretation' | 'resolution' | 'resolvedAt'>;

function getStatus({ actionType, message, question }: Resolution): AssistantDraftStatus {
  if (message) return 'failed';
  return actionType === 'query' && !question ? 'confirmed' : 'pending';
}

export async function resolveDraft(
  tx: UserTransaction,
  interpretation: Interpretation,
  now = tx.now,
): Promise<ResolvedFields> {
  const resolution = await resolveWithRecords(tx, interpretation, now);
  // Once an event is selected the draft stays with it, whatever else comes to match the words.
  const eventId = 'eventId' in resolution.payload ? resolution.payload.eventId : undefined;
  // Likewise, the draft of a new task never becomes the completion of an existing one.
  const topic = resolution.actionType === 'createTask' ? undefined : interpretation.topic;
  return {
    status: getStatus(resolution),
    interpretation: { ...interpretation, eventId, topic },
    resolution,
    resolvedAt: toInstant(now),
  };
}

export function addNotice(row: DraftRow, notice: string): DraftRow {
  return {
    ...row,
    resolution: { ...row.resolution, notices: [notice, ...(row.resolution.notices ?? [])] },
  };
}

/** An empty `transcript` stands for a clip without speech. */
export async function createDraft(
  tx: UserTransaction,
  transcript: string,
  interpretation: Interpretation,
): Promise<DraftRow> {
  const { db, user, now } = tx;
  if (
    !isWithinLimit(user.tier, 'assistantRequestsPerDay', await countUsedRequests(db, user, now))
  ) {
    const limit = TIER_LIMITS[user.tier].assistantRequestsPerDay;
    throw new DomainError(
      'pro_required',
      `The ${user.tier} tier allows ${limit} assistant requests a day.`,
    );
  }
  const fields: ResolvedFields = transcript
    ? await resolveDraft(tx, interpretation)
    : {
        status: 'failed',
        interpretation,
        resolution: { actionType: 'query', payload: {}, message: TEXT.notHeard },
        resolvedAt: toInstant(now),
      };
  return saveDraftRow(db, {
    id: randomUUID(),
    userId: user.id,
    transcript,
    replies: [],
    createdAt: toInstant(now),
    ...fields,
  });
}

function getOpenQuestion({ id, status, resolution }: DraftRow): Question {
  if (status === 'pending' && resolution.question) return resolution.question;
  throw new DomainError('invalid_state', `draftId: draft ${id} has no open question.`, 'draftId');
}

async function saveAnswer(
  tx: UserTransaction,
  row: DraftRow,
  text: string,
  changes: Partial<Interpretation>,
): Promise<DraftRow> {
  const fields = await resolveDraft(tx, { ...row.interpretation, ...changes });
  return saveDraftRow(tx.db, { ...row, ...fields, replies: [...row.replies, text] });
}

export async function answerWithChoice(
  tx: UserTransaction,
  draftId: string,
  choiceId: string,
): Promise<DraftRow> {
  const row = await getDraftRow(tx.db, tx.user.id, draftId);
  const choice = getOpenQuestion(row).choices.find(
    (_, index) => getChoiceId(row, index) === choiceId,
  );
  if (!choice)
    throw new DomainError(
      'invalid_input',
      'choiceId: is not a choice of the open question.',
      'choiceId',
    );
  return saveAnswer(tx, row, choice.label, choice.changes);
}

/**
 * Answers, corrects or cancels the draft. A new request cancels it and returns a new draft. A reply
 * that is silent or unrelated changes nothing, and its notice is not stored.
 */
export async function answerWithReply(
  tx: UserTransaction,
  draftId: string,
  text: string,
  reply: Reply,
): Promise<DraftRow> {
  const row = await getDraftRow(tx.db, tx.user.id, draftId);
  const { status, interpretation, resolution } = row;
  // After a lost response the app can still show a draft that is confirmed or replaced.
  if (text && !reply.isCancellation && isNewRequest(interpretation, resolution, reply)) {
    if (status === 'pending') await saveDraftRow(tx.db, { ...row, status: 'cancelled' });
    return createDraft(tx, text, reply.request);
  }
  if (status !== 'pending')
    throw new DomainError('invalid_state', `draftId: draft ${draftId} is ${status}.`, 'draftId');
  if (!text) return addNotice(row, TEXT.notHeard);
  if (reply.isCancellation) return saveDraftRow(tx.db, { ...row, status: 'cancelled' });
  const { question } = resolution;
  const changes = question
    ? getReplyChanges(interpretation, question, reply)
    : getCorrectionChanges(interpretation, resolution, reply, tx.user.timeZone);
  if (changes) return saveAnswer(tx, row, text, changes);
  return addNotice(row, question ? TEXT.replyNotUnderstood : TEXT.correctionNotUnderstood);
}

/** Cancelling a draft that has nothing left to save changes nothing. */
export async function cancelDraft(tx: UserTransaction, id: string): Promise<DraftRow> {
  const row = await getDraftRow(tx.db, tx.user.id, id);
  if (row.status === 'confirmed' && row.resolution.actionType !== 'query') {
    throw new DomainError('invalid_state', `Draft ${id} is already confirmed.`);
  }
  return row.status === 'pending' ? saveDraftRow(tx.db, { ...row, status: 'cancelled' }) : row;
}
