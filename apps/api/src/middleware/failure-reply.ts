import type { FailureCode, FailureReply } from '@catkin/core/api/replies';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Failure } from '../failure';

const STATUS: Record<FailureCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  wrong_code: 401,
  not_entitled: 403,
  not_found: 404,
  cursor_ahead: 409,
  receipt_in_use: 409,
  too_large: 413,
  receipt_refused: 422,
  rate_limited: 429,
  internal: 500,
  store_unavailable: 503,
  feed_unavailable: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
};

function asFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  // Express and its body parser mark the caller's faults with a status.
  const { status = 500, limit } = error as { status?: number; limit?: number };
  if (status === 413)
    return new Failure('too_large', `The body is over ${limit} bytes.`, { field: 'request' });
  if (status < 500)
    return new Failure('invalid_request', 'The body is not valid JSON in UTF-8.', { field: 'request' });
  return new Failure('internal', 'Something went wrong on the server.', { cause: error });
}

export function failureReply(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const failure = asFailure(error);
    const { code, message, details } = failure;
    if (STATUS[code] >= 500) log.error({ err: failure }, 'request failed');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response
      .status(STATUS[code])
      .json({ error: { code, message, field: details.field } } satisfies FailureReply);
  };
}
