import { pullQuerySchema, pushRequestSchema } from '@catkin/core/api/requests';
import { Router } from 'express';
import { readInput } from '../input';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json-body';
import type { ServerServices } from '../services/assemble';

/** Above a full batch of the largest logs that the app can make. */
const UPLOAD_LIMIT_BYTES = 3 * 2 ** 20;

export function recordRoutes({ sync }: ServerServices): Router {
  return Router()
    .get('/sync', async (request, response) => {
      const { cursor } = readInput(pullQuerySchema, request.query);
      response.json(await sync.pull(callerOf(response).userId, cursor));
    })
    .put('/sync', jsonBody(UPLOAD_LIMIT_BYTES), async (request, response) => {
      const { records } = readInput(pushRequestSchema, request.body);
      response.json(await sync.push(callerOf(response).userId, records));
    });
}
