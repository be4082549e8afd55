import {
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  DomainError,
  getUser,
  idSchema,
  INPUT_LIMITS,
  parseInput,
  type User,
} from '@daylark/core';
import { type Request, type RequestHandler, Router } from 'express';

import { loadRecords } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { toErrorResult } from '../../http/errors.ts';
import { handleWrite, type WriteHandler } from '../../http/handleWrite.ts';
import { getIdParam } from '../../http/params.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import type { WriteResult } from '../../http/tables.ts';
import { hasAudio, receiveAudio, transcribeUpload } from '../speech/index.ts';
import { confirmDraft } from './confirmDraft.ts';
import { answerWithChoice, answerWithReply, cancelDraft, createDraft } from './drafts.ts';
import { countUsedRequests, getDraftRow, toAssistantDraft } from './draftStore.ts';
import type { DraftRow } from './tables.ts';

const DRAFT_RATE_LIMIT = { name: 'assistant', maxRequests: 60, windowMin: 10 };

const draftRequestSchema = createObjectSchema({
  text: createTextSchema(INPUT_LIMITS.assistantTextLength),
  draftId: idSchema,
  choiceId: createStringSchema(),
});

function toResult(row: DraftRow, status = 200): WriteResult {
  return { status, body: toAssistantDraft(row) };
}

async function loadUser({ database }: Dependencies, request: Request): Promise<User> {
  return getUser(await loadRecords(database, getUserId(request), {}));
}

/** Transcribes and interprets before the user's lock is taken, and returns the write to run under it. */
async function prepareDraftWrite(
  dependencies: Dependencies,
  request: Request,
): Promise<WriteHandler> {
  const { text: typedText, draftId, choiceId } = parseInput(draftRequestSchema, request.body);
  if (draftId && choiceId)
    return async (tx) => toResult(await answerWithChoice(tx, draftId, choiceId));
  if (!typedText && !hasAudio(request)) {
    throw new DomainError(
      'invalid_input',
      'text: either text or an audio file is required.',
      'text',
    );
  }

  const { requestInterpreter, clock } = dependencies;
  const text = typedText || (await transcribeUpload(dependencies, request));
  const { timeZone, dateOrder } = await loadUser(dependencies, request);
  const userTime = { now: clock.now(), timeZone, dateOrder };
  if (draftId) {
    const reply = await requestInterpreter.interpretReply(text, userTime);
    return async (tx) => {
      const row = await answerWithReply(tx, draftId, text, reply);
      return toResult(row, row.id === draftId ? 200 : 201);
    };
  }
  const interpretation = await requestInterpreter.interpretRequest(text, userTime);
  return async (tx) => toResult(await createDraft(tx, text, interpretation), 201);
}

const handleConfirmation: WriteHandler = async (tx, request) => {
  const row = await confirmDraft(tx, getIdParam(request));
  if (row.status === 'confirmed') return toResult(row);
  // Returning the refusal, instead of throwing it, commits the refreshed draft.
  return toErrorResult(
    new DomainError('plan_stale', `Draft ${row.id} was out of date and is refreshed.`),
  );
};

const handleCancellation: WriteHandler = async (tx, request) =>
  toResult(await cancelDraft(tx, getIdParam(request)));

export function createAssistantRouter(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const countRequest = createRateLimiter(dependencies, DRAFT_RATE_LIMIT);
  const limitRate: RequestHandler = async (request, _response, next) => {
    await countRequest(getUserId(request));
    next();
  };
  const handleDraft: RequestHandler = async (request, response, next) => {
    const write = await prepareDraftWrite(dependencies, request);
    await handleWrite(dependencies, write)(request, response, next);
  };

  return Router()
    .post('/v1/assistant/drafts', limitRate, receiveAudio, handleDraft)
    .get('/v1/assistant/drafts/:id', async (request, response) => {
      response.json(
        toAssistantDraft(await getDraftRow(database, getUserId(request), getIdParam(request))),
      );
    })
    .post('/v1/assistant/drafts/:id/confirm', handleWrite(dependencies, handleConfirmation))
    .post('/v1/assistant/drafts/:id/cancel', handleWrite(dependencies, handleCancellation))
    .get('/v1/assistant/usage', async (request, response) => {
      response.json({
        usedCount: await countUsedRequests(
          database,
          await loadUser(dependencies, request),
          clock.now(),
        ),
      });
    });
}
