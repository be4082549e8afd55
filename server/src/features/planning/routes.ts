import {
  addDays,
  booleanSchema,
  createObjectSchema,
  DomainError,
  getWorkDate,
  localDateSchema,
  parseInput,
} from '@daylark/core';
import { Router } from 'express';

import { selectRecordsById } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toErrorResult } from '../../http/errors.ts';
import { handleWrite, type WriteHandler } from '../../http/handleWrite.ts';
import { getIdParam } from '../../http/params.ts';
import { executeEdit } from '../edits/executeEdit.ts';
import { readEdit } from '../edits/routes.ts';
import { draftPlan } from './draftPlan.ts';

const MAX_DAYS_AHEAD = 14;

const draftRequestSchema = createObjectSchema({
  date: localDateSchema,
  includesAllTasks: booleanSchema,
});

const handleDraft: WriteHandler = async (tx, request) => {
  const today = getWorkDate(tx.now, tx.user);
  const lastDate = addDays(today, MAX_DAYS_AHEAD);
  const { date = today, includesAllTasks } = parseInput(draftRequestSchema, request.body);
  if (date < today || date > lastDate) {
    throw new DomainError('invalid_input', `date: must be from ${today} to ${lastDate}.`, 'date');
  }
  return {
    status: 200,
    body: await draftPlan(tx, date, includesAllTasks ? 'allTasks' : undefined),
  };
};

const handleApproval: WriteHandler = async (tx, request) => {
  try {
    return { status: 200, body: await executeEdit(tx, readEdit('approvePlan', request)) };
  } catch (error) {
    if (!(error instanceof DomainError && error.code === 'plan_stale')) throw error;
    const planId = getIdParam(request);
    const plan = (await selectRecordsById(tx.db, 'dailyPlan', tx.user.id, [planId])).get(planId);
    const today = getWorkDate(tx.now, tx.user);
    const date = plan?.date ?? parseInput(draftRequestSchema, request.body).date ?? today;
    await draftPlan(tx, date > today ? date : today);
    // Returning the refusal, instead of throwing it, commits the fresh draft.
    return toErrorResult(error);
  }
};

export function createPlanRouter(dependencies: Dependencies): Router {
  return Router()
    .post('/v1/plans', handleWrite(dependencies, handleDraft))
    .post('/v1/plans/:id/approve', handleWrite(dependencies, handleApproval));
}
