import { ValidationError, type InferType, type Schema } from 'yup';
import { Failure } from './failure';

const MAX_MESSAGE_CHARACTERS = 200;

/** Names the field that a schema refused. Keys such as "constructor" make yup throw a plain error instead. */
export function faultIn(error: unknown, whole: string): { field: string; message: string } {
  if (!(error instanceof ValidationError)) return { field: whole, message: `${whole} has an unknown field` };
  const field = error.path || whole;
  const message =
    error.type === 'typeError' ? `${field} is not a valid ${error.params?.type}` : error.message;
  return { field, message: message.slice(0, MAX_MESSAGE_CHARACTERS) };
}

export function readInput<Shape extends Schema>(schema: Shape, input: unknown): InferType<Shape> {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    const { field, message } = faultIn(error, 'request');
    throw new Failure('invalid_request', message, { field });
  }
}
