import { Router } from 'express';
import { ADVICE_LIBRARY } from '../advice/library';
import { callerOf } from '../middleware/authenticate';
import type { ServerServices } from '../services/assemble';

export function alertRoutes({ alerts }: ServerServices): Router {
  return Router()
    .get('/alerts', async (_request, response) => {
      response.json({ alerts: await alerts.listFor(callerOf(response).userId) });
    })
    .get('/advice', (_request, response) => {
      response.json({ advice: ADVICE_LIBRARY });
    });
}
