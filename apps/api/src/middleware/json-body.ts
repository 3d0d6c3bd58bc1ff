import { isUtf8 } from 'node:buffer';
import { json, type RequestHandler } from 'express';

const BODY_LIMIT_BYTES = 64 * 1024;

export function jsonBody(limit: number = BODY_LIMIT_BYTES): RequestHandler {
  return json({
    limit,
    verify(_request, _response, bytes) {
      // The parser would quietly put U+FFFD in place of what someone wrote.
      if (!isUtf8(bytes)) throw new Error('The body is not UTF-8.');
    },
  });
}
