import { feedbackRequestSchema } from '@catkin/core/api/requests';
import { Router } from 'express';
import { readInput } from '../input';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json-body';
import type { ServerServices } from '../services/assemble';
import { eraseAccount } from '../services/erasure';
import { storeFeedback } from '../services/feedback-inbox';
import { readEligibilityRule } from '../services/remote-config';

export function accountRoutes({ db, now, sessions, throttle }: ServerServices): Router {
  return Router()
    .post('/auth/logout', async (_request, response) => {
      await sessions.revoke(callerOf(response).token);
      response.status(204).end();
    })
    .delete('/me', async (_request, response) => {
      await eraseAccount(db, throttle, callerOf(response).userId);
      response.status(204).end();
    })
    .get('/config', async (_request, response) => {
      response.json(await readEligibilityRule(db));
    })
    .post('/feedback', jsonBody(), async (request, response) => {
      const { userId } = callerOf(response);
      const message = readInput(feedbackRequestSchema, request.body);
      await throttle.spend('feedbackPerUser', userId);
      await storeFeedback(db, userId, message, now());
      response.status(201).json({ status: 'sent' });
    });
}
