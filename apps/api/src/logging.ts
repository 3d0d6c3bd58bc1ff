import { Logger as WorkerLogger, type Job } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';
import { Failure } from './failure';

/** Libraries quote queries, addresses and URLs in their messages, so only our own messages are logged. */
function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof Failure ? error.message : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^\s+at ).+/gm),
    cause: describeError(error.cause),
  };
}

export function openLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** The job runner's messages quote errors too, so only the fact and the error's outline are kept. */
export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, _message, meta = {}) => {
    const task = (meta.job as Job | undefined)?.task_identifier;
    if (level === 'error') log.error({ task, err: meta.error ?? meta.fatalError }, 'job runner error');
  });
}
