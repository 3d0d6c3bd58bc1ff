import type { FailureCode } from '@catkin/core/api/replies';

interface FailureDetails {
  field?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An outcome that the caller is told about by its code. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly details: FailureDetails = {},
  ) {
    super(message, { cause: details.cause });
  }
}
