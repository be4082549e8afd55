import {
  type Edit,
  EDIT_DEFINITIONS,
  EDIT_TYPES,
  type EditType,
  isCreateDefinition,
} from '@daylark/core';
import { type Request, Router } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import { handleWrite, type WriteHandler } from '../../http/handleWrite.ts';
import { executeEdit } from './executeEdit.ts';

/** Edits whose own feature mounts their route, because it does more than execute the edit. */
const EDITS_WITH_CUSTOM_ROUTE: readonly EditType[] = ['approvePlan'];

const ROUTER_METHODS = { POST: 'post', PATCH: 'patch', DELETE: 'delete' } as const;

/** The inverse of `toHttpRequest`. `executeEdit` validates the result. */
export function readEdit(type: EditType, request: Request): Edit {
  const definition = EDIT_DEFINITIONS[type];
  const body = request.body as Record<string, unknown>;
  const id = isCreateDefinition(definition) ? body.id : request.params.id;
  const { scope } = request.query;
  const queryFields = definition.method === 'DELETE' ? request.query : scope && { scope };
  const fields = queryFields ? { ...body, ...queryFields } : body;
  return { type, id, fields } as Edit;
}

function createEditHandler(type: EditType): WriteHandler {
  const status = isCreateDefinition(EDIT_DEFINITIONS[type]) ? 201 : 200;
  return async (tx, request) => {
    const record = await executeEdit(tx, readEdit(type, request));
    return record ? { status, body: record } : { status: 204 };
  };
}

export function createEditRouter(dependencies: Dependencies): Router {
  const router = Router();
  for (const type of EDIT_TYPES) {
    if (EDITS_WITH_CUSTOM_ROUTE.includes(type)) continue;
    const { method, path } = EDIT_DEFINITIONS[type];
    router[ROUTER_METHODS[method]](path, handleWrite(dependencies, createEditHandler(type)));
  }
  return router;
}
