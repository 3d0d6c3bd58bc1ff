import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and nothing that the caller wrote: a URL holds coordinates, and a header the token. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, ms },
        'request',
      );
    });
    next();
  };
}
