import { codeRequestSchema, loginRequestSchema } from '@catkin/core/api/requests';
import { Router, type RequestHandler } from 'express';
import { clientAt } from '../client-address';
import { Failure } from '../failure';
import { readInput } from '../input';
import { jsonBody } from '../middleware/json-body';
import type { ServerServices } from '../services/assemble';

/** The only routes that need no token. */
export function openRoutes({ db, signIn }: ServerServices): Router {
  const mailCode =
    (options: { mayCreate: boolean }): RequestHandler =>
    async (request, response) => {
      await signIn.mailCode(readInput(codeRequestSchema, request.body).email, clientAt(request.ip), options);
      response.status(202).json({ sent: true });
    };

  return Router()
    .get('/health', async (_request, response) => {
      await db.$client.query('select 1').catch((cause: unknown) => {
        throw new Failure('database_unavailable', 'The database does not answer.', { cause });
      });
      response.json({ ok: true });
    })
    .post('/auth/signup', jsonBody(), mailCode({ mayCreate: true }))
    .post('/auth/code', jsonBody(), mailCode({ mayCreate: false }))
    .post('/auth/login', jsonBody(), async (request, response) => {
      const { email, code } = readInput(loginRequestSchema, request.body);
      response.json(await signIn.logIn(email, code, clientAt(request.ip)));
    });
}
