import type { RequestHandler, Response } from 'express';
import { Failure } from '../failure';
import type { Sessions } from '../services/sessions';

interface Caller {
  userId: string;
  token: string;
}

/** Every route after this one has a caller. */
export function authenticate(sessions: Sessions): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    const userId = token && (await sessions.userOf(token));
    if (!token || !userId) throw new Failure('unauthorized', 'Sign in first.');
    response.locals.caller = { userId, token } satisfies Caller;
    next();
  };
}

export function callerOf(response: Response): Caller {
  return response.locals.caller;
}
