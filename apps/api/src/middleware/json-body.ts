import { json, type RequestHandler } from 'express';
import { Failure } from '../failure';

const MAX_NESTING = 10;
const BODY_LIMIT_BYTES = 64 * 1024;

function nestsBeyond(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsBeyond(inner, levels - 1));
}

export function jsonBody(limit: number = BODY_LIMIT_BYTES): RequestHandler {
  const parse = json({ limit });
  return (request, response, next) =>
    parse(request, response, (error?: unknown) => {
      const isTooDeep = !error && nestsBeyond(request.body, MAX_NESTING);
      const message = `The body is nested more than ${MAX_NESTING} deep.`;
      next(isTooDeep ? new Failure('invalid_request', message, { field: 'request' }) : error);
    });
}
