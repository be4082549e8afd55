import { DomainError, getUser, isWithinLimit, TIER_LIMITS } from '@daylark/core';
import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';

import { loadRecords } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { idempotencyKeys } from '../../http/tables.ts';
import { countUsedRequests } from '../assistant/draftStore.ts';
import { assistantDrafts } from '../assistant/tables.ts';

/** Past the daily quota, only a reply to a draft or a repetition of an answered request passes. */
export async function assertTranscriptionAllowed(
  { database, clock }: Dependencies,
  request: Request,
  isPartial: boolean,
): Promise<void> {
  const user = getUser(await loadRecords(database, getUserId(request), {}));
  const usedCount = await countUsedRequests(database, user, clock.now());
  if (isWithinLimit(user.tier, 'assistantRequestsPerDay', usedCount)) return;

  // A partial clip does not name the draft that it answers.
  const canBeReply = isPartial || Boolean((request.body as { draftId?: string }).draftId);
  const isPending = and(eq(assistantDrafts.userId, user.id), eq(assistantDrafts.status, 'pending'));
  if (canBeReply && (await database.$count(assistantDrafts, isPending))) return;

  const key = request.get('Idempotency-Key') ?? '';
  const isAnswered = and(eq(idempotencyKeys.userId, user.id), eq(idempotencyKeys.key, key));
  if (!isPartial && (await database.$count(idempotencyKeys, isAnswered))) return;

  const limit = TIER_LIMITS[user.tier].assistantRequestsPerDay;
  throw new DomainError(
    'pro_required',
    `The ${user.tier} tier allows ${limit} assistant requests a day.`,
  );
}
