import {
  type AssistantDraft,
  DomainError,
  getDayInterval,
  toInstantRange,
  toLocalDate,
  type User,
} from '@daylark/core';
import { and, eq, gte, lt, ne } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { assistantDrafts, type DraftRow } from './tables.ts';

export async function getDraftRow(db: Queryable, userId: string, id: string): Promise<DraftRow> {
  const [row] = await db
    .select()
    .from(assistantDrafts)
    .where(and(eq(assistantDrafts.userId, userId), eq(assistantDrafts.id, id)));
  if (!row) throw new DomainError('not_found', `Assistant draft ${id} does not exist.`);
  return row;
}

export async function saveDraftRow(db: Queryable, row: DraftRow): Promise<DraftRow> {
  await db
    .insert(assistantDrafts)
    .values(row)
    .onConflictDoUpdate({ target: assistantDrafts.id, set: row });
  return row;
}

/** The requests on the user's current date, without the failed ones. */
export async function countUsedRequests(
  db: Queryable,
  { id, timeZone }: User,
  now: number,
): Promise<number> {
  const { start, end } = toInstantRange(getDayInterval(toLocalDate(now, timeZone), timeZone));
  const { userId, createdAt, status } = assistantDrafts;
  return db.$count(
    assistantDrafts,
    and(eq(userId, id), gte(createdAt, start), lt(createdAt, end), ne(status, 'failed')),
  );
}

/** Includes the number of replies, so that a repeated tap cannot answer the following question. */
export function getChoiceId({ replies }: DraftRow, choiceIndex: number): string {
  return `${replies.length}-${choiceIndex}`;
}

export function toAssistantDraft(row: DraftRow): AssistantDraft {
  const { id, userId, transcript, replies, status, createdAt } = row;
  const { question, notices = [], ...action } = row.resolution;
  const choices = (question?.choices ?? []).map(({ label, detail }, index) => ({
    id: getChoiceId(row, index),
    label,
    detail,
  }));
  return {
    id,
    userId,
    transcript,
    replies,
    status,
    createdAt,
    ...action,
    question: question?.text,
    choices,
    notices,
  };
}
