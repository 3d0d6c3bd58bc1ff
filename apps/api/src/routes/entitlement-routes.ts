import { receiptSchema } from '@catkin/core/api/requests';
import { Router } from 'express';
import { readInput } from '../input';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json-body';
import type { ServerServices } from '../services/assemble';

export function entitlementRoutes({ entitlements, throttle }: ServerServices): Router {
  return Router()
    .get('/entitlement', async (_request, response) => {
      response.json(await entitlements.of(callerOf(response).userId));
    })
    .post('/entitlement/verify', jsonBody(), async (request, response) => {
      const { userId } = callerOf(response);
      const receipt = readInput(receiptSchema, request.body);
      await throttle.spend('receiptsPerUser', userId);
      response.json(await entitlements.verify(userId, receipt));
    });
}
