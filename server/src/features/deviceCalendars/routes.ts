import { type CalendarAccount, type DeviceWrite, emptySchema, parseInput } from '@daylark/core';
import { type Request, type RequestHandler, Router } from 'express';
import type { AnySchema, InferType } from 'yup';

import { runUserTransaction, type UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { handleWrite } from '../../http/handleWrite.ts';
import { getIdParam } from '../../http/params.ts';
import { completeWrite, failWrite } from '../calendars/writeResults.ts';
import { getOwnedAccount, registerInstallation, saveSyncStatus } from './deviceAccounts.ts';
import { checkWrite, listDeviceWrites } from './deviceWrites.ts';
import { saveCalendarList } from './saveCalendarList.ts';
import {
  calendarListSchema,
  installationSchema,
  lookupSchema,
  registrationSchema,
  statusSchema,
  uploadPageSchema,
  writeCheckSchema,
  writeCompletionSchema,
} from './schemas.ts';
import { saveLookupResult, saveUploadPage } from './uploads.ts';

const ACCOUNT_PATH = '/v1/device-accounts/:id';

type OwnerContext = { tx: UserTransaction; account: CalendarAccount; request: Request };

/** Undefined once the write has a result, so that a repeated report changes nothing. */
async function findWrite({ tx, account, request }: OwnerContext): Promise<DeviceWrite | undefined> {
  const writeId = getIdParam(request, 'writeId');
  return (await listDeviceWrites(tx, account.id)).find(({ id }) => id === writeId);
}

export function createDeviceRouter(dependencies: Dependencies): Router {
  /** For a repeatable request that only the installation owning the account may make. */
  function handleOwnerRequest<Schema extends AnySchema>(
    schema: Schema,
    handler: (context: OwnerContext, body: InferType<Schema>) => Promise<object | void>,
  ): RequestHandler {
    return async (request, response) => {
      const { installationId } = parseInput(installationSchema, request.query);
      const body: unknown = parseInput(schema, request.body);
      const result = await runUserTransaction(dependencies, getUserId(request), async (tx) => {
        const account = await getOwnedAccount(tx, getIdParam(request), installationId);
        return handler({ tx, account, request }, body);
      });
      if (result) response.json(result);
      else response.status(204).end();
    };
  }

  return Router()
    .post(
      '/v1/device-accounts',
      handleWrite(dependencies, async (tx, request) => ({
        status: 201,
        body: await registerInstallation(tx, parseInput(registrationSchema, request.body)),
      })),
    )
    .put(
      `${ACCOUNT_PATH}/status`,
      handleOwnerRequest(statusSchema, ({ tx, account }, { status }) =>
        saveSyncStatus(tx, account, status),
      ),
    )
    .put(
      `${ACCOUNT_PATH}/calendars`,
      handleOwnerRequest(calendarListSchema, ({ tx, account }, { calendars }) =>
        saveCalendarList(tx, account.id, calendars),
      ),
    )
    .post(
      `${ACCOUNT_PATH}/uploads`,
      handleOwnerRequest(uploadPageSchema, ({ tx, account }, page) =>
        saveUploadPage(tx, account.id, page),
      ),
    )
    .post(
      `${ACCOUNT_PATH}/lookups`,
      handleOwnerRequest(lookupSchema, ({ tx, account }, result) =>
        saveLookupResult(tx, account.id, result),
      ),
    )
    .get(
      `${ACCOUNT_PATH}/writes`,
      handleOwnerRequest(emptySchema, async ({ tx, account }) => ({
        writes: await listDeviceWrites(tx, account.id),
      })),
    )
    .post(
      `${ACCOUNT_PATH}/writes/:writeId/check`,
      handleOwnerRequest(writeCheckSchema, async (context, { event }) => {
        const write = await findWrite(context);
        return { isPending: write !== undefined && (await checkWrite(context.tx, write, event)) };
      }),
    )
    .post(
      `${ACCOUNT_PATH}/writes/:writeId/complete`,
      handleOwnerRequest(writeCompletionSchema, async (context, result) => {
        const write = await findWrite(context);
        if (write) await completeWrite(context.tx, write.id, result);
      }),
    )
    .post(
      `${ACCOUNT_PATH}/writes/:writeId/fail`,
      handleOwnerRequest(emptySchema, async (context) => {
        const write = await findWrite(context);
        if (write) await failWrite(context.tx, write.id);
      }),
    );
}
