import { createObjectSchema, createStringSchema, parseInput } from '@daylark/core';
import { Router } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { redeemReceipt } from './purchases.ts';

const MAX_RECEIPT_LENGTH = 100_000;
const PURCHASE_RATE_LIMIT = { name: 'purchase', maxRequests: 60, windowMin: 60 };

const purchaseSchema = createObjectSchema({
  receipt: createStringSchema().max(MAX_RECEIPT_LENGTH).required(),
});

export function createBillingRouter(dependencies: Dependencies): Router {
  const limitPurchases = createRateLimiter(dependencies, PURCHASE_RATE_LIMIT);
  return Router().post('/v1/purchases', async (request, response) => {
    const userId = getUserId(request);
    const { receipt } = parseInput(purchaseSchema, request.body);
    await limitPurchases(userId);
    response.json(await redeemReceipt(dependencies, userId, receipt));
  });
}
