import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { Failure } from './failure';
import { authenticate } from './middleware/authenticate';
import { failureReply } from './middleware/failure-reply';
import { requestLog } from './middleware/request-log';
import { accountRoutes } from './routes/account-routes';
import { alertRoutes } from './routes/alert-routes';
import { entitlementRoutes } from './routes/entitlement-routes';
import { environmentRoutes } from './routes/environment-routes';
import { openRoutes } from './routes/open-routes';
import { recordRoutes } from './routes/record-routes';
import type { ServerServices } from './services/assemble';

const PREFLIGHT_LIFE_S = 7200;

export interface HttpOptions {
  /** How many proxies in front may be believed about the client's address. */
  proxyHops: number;
  /** The origins of web builds that may call the API. A phone needs none. */
  webOrigins: string[];
}

export function buildApi(services: ServerServices, { proxyHops, webOrigins }: HttpOptions): Express {
  return express()
    .set('trust proxy', proxyHops)
    .set('etag', false)
    .use(requestLog(services.log), helmet(), cors({ origin: webOrigins, maxAge: PREFLIGHT_LIFE_S }))
    .use((_request, response, next) => {
      // Health data stays out of HTTP caches, where "Delete all data" could not reach it.
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(openRoutes(services))
    .use(authenticate(services.sessions))
    .use(environmentRoutes(services))
    .use(recordRoutes(services))
    .use(alertRoutes(services))
    .use(entitlementRoutes(services))
    .use(accountRoutes(services))
    .use(() => {
      throw new Failure('not_found', 'There is no such route.');
    })
    .use(failureReply(services.log));
}
