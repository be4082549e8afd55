import { randomUUID } from 'node:crypto';

import {
  createObjectSchema,
  createStringSchema,
  DomainError,
  getUser,
  idSchema,
  importConfirmationSchema,
  INPUT_LIMITS,
  parseInput,
  type User,
} from '@daylark/core';
import { type Request, type RequestHandler, Router } from 'express';

import { loadRecords } from '../../db/records.ts';
import { runUserTransaction, type UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { getIdParam } from '../../http/params.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { getUploadedFiles, receiveFiles } from '../../http/receiveFiles.ts';
import { confirmImport } from './confirmImport.ts';
import { deleteOpenImport, getImportJob, listOpenImports } from './importStore.ts';
import { assertImportAllowed, createImport, retryImport } from './startImport.ts';
import { toStorableText } from './toStorableText.ts';

const IMPORT_RATE_LIMIT = { name: 'import', maxRequests: 30, windowMin: 60 };

const uploadFieldsSchema = createObjectSchema({ id: idSchema, fileName: createStringSchema() });

const receiveDocument = receiveFiles({
  fieldName: 'file',
  maxFileCount: INPUT_LIMITS.importPages,
  maxFileBytes: INPUT_LIMITS.importBytes,
  fileCountErrorCode: 'too_many_pages',
});

/**
 * Each write is idempotent through the import's id and status. `handleWrite` is not used, since its
 * stored responses would keep a document's text after the import is deleted.
 */
export function createImportsRouter(dependencies: Dependencies): Router {
  const { database, documentReader } = dependencies;
  const countRequest = createRateLimiter(dependencies, IMPORT_RATE_LIMIT);

  async function loadUser(request: Request): Promise<User> {
    return getUser(await loadRecords(database, getUserId(request), {}));
  }

  function runWrite(
    request: Request,
    write: (tx: UserTransaction) => Promise<void>,
  ): Promise<void> {
    return runUserTransaction(dependencies, getUserId(request), write);
  }

  const checkAllowance: RequestHandler = async (request, _response, next) => {
    assertImportAllowed(await loadUser(request));
    await countRequest(getUserId(request));
    next();
  };

  const handleUpload: RequestHandler = async (request, response) => {
    const uploadedFiles = getUploadedFiles(request);
    if (!uploadedFiles[0]) {
      throw new DomainError('invalid_input', 'file: a multipart file is required.', 'file');
    }
    const fields = parseInput(uploadFieldsSchema, request.body);
    const id = fields.id ?? randomUUID();
    const fileName = toStorableText(
      fields.fileName || uploadedFiles[0].originalname,
      INPUT_LIMITS.titleLength,
    );
    const files = uploadedFiles.map(({ buffer }) => buffer);
    const { kind, pageCount } = await documentReader.inspectFiles(files, getUserId(request));
    // The client cancelled during the inspection, so its DELETE request found nothing to delete.
    if (response.closed) return;
    await runWrite(request, (tx) => createImport(tx, { id, fileName, kind, pageCount, files }));
    response.status(201).json(await getImportJob(database, await loadUser(request), id));
  };

  const handleRetry: RequestHandler = async (request, _response, next) => {
    await runWrite(request, (tx) => retryImport(tx, getIdParam(request)));
    next();
  };

  const handleConfirmation: RequestHandler = async (request, _response, next) => {
    const confirmation = parseInput(importConfirmationSchema, request.body);
    await runWrite(request, (tx) => confirmImport(tx, getIdParam(request), confirmation));
    next();
  };

  const sendJob: RequestHandler = async (request, response) => {
    response.json(await getImportJob(database, await loadUser(request), getIdParam(request)));
  };

  return Router()
    .post('/v1/imports', checkAllowance, receiveDocument, handleUpload)
    .get('/v1/imports', async (request, response) => {
      response.json({ imports: await listOpenImports(database, getUserId(request)) });
    })
    .get('/v1/imports/:id', sendJob)
    .post('/v1/imports/:id/retry', checkAllowance, handleRetry, sendJob)
    .post('/v1/imports/:id/confirm', handleConfirmation, sendJob)
    .delete('/v1/imports/:id', async (request, response) => {
      await runWrite(request, ({ db, user }) => deleteOpenImport(db, user.id, getIdParam(request)));
      response.status(204).end();
    });
}
