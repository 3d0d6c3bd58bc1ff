import { SYNC_BATCH_RECORDS } from '@catkin/core/sync/records';
import { ValidationError, type InferType, type Schema } from 'yup';
import { Failure } from './failure';

const MAX_MESSAGE_CHARACTERS = 200;
const MAX_NESTING = 10;
/** The longest list that any route takes. Checked first, since yup converts a list before it counts it. */
const MAX_MEMBERS = SYNC_BATCH_RECORDS;
/** Keys that yup would take for its own workings, and then fail on without naming a field. */
const RESERVED_KEYS = new Set([...Object.getOwnPropertyNames(Object.prototype), '__isYupRef']);

function refuse(field: string, message: string): never {
  throw new Failure('invalid_request', message, { field });
}

function checkStructure(value: object, path: readonly string[]): void {
  if (path.length === MAX_NESTING) refuse('request', `The body is nested more than ${MAX_NESTING} deep.`);
  if ((Array.isArray(value) ? value : Object.keys(value)).length > MAX_MEMBERS) {
    refuse(path.join('.') || 'request', `A list or object has more than ${MAX_MEMBERS} members.`);
  }
  for (const [key, inner] of Object.entries(value)) {
    if (RESERVED_KEYS.has(key)) refuse([...path, key].join('.'), `${key} cannot be the name of a field`);
    if (typeof inner === 'object' && inner !== null) checkStructure(inner, [...path, key]);
  }
}

/** Names the field that a schema refused. */
export function faultIn(error: unknown, whole: string): { field: string; message: string } {
  if (!(error instanceof ValidationError)) throw error;
  const field = error.path || whole;
  const message =
    error.type === 'typeError' ? `${field} is not a valid ${error.params?.type}` : error.message;
  return { field, message: message.slice(0, MAX_MESSAGE_CHARACTERS) };
}

export function readInput<Shape extends Schema>(schema: Shape, input: object = {}): InferType<Shape> {
  checkStructure(input, []);
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    const { field, message } = faultIn(error, 'request');
    return refuse(field, message);
  }
}
