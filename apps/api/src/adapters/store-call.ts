import { Failure } from '../failure';

/** For one verification or one acknowledgement. A request may wait for both, and the app waits 15 s. */
const STORE_TIMEOUT_MS = 4_000;
const MAX_SEGMENT_CHARACTERS = 4_000;

export interface StoreReply {
  ok: boolean;
  status: number;
  /** Undefined unless the reply is JSON. */
  body: unknown;
}

export function storeDeadline(): AbortSignal {
  return AbortSignal.timeout(STORE_TIMEOUT_MS);
}

export async function callStore(
  url: string,
  request: RequestInit & { signal: AbortSignal },
): Promise<StoreReply> {
  const response = await fetch(url, { ...request, redirect: 'error' });
  return { ok: response.ok, status: response.status, body: await response.json().catch(() => undefined) };
}

/** A token as one segment of a URL's path. URLs resolve "." and ".." however they are encoded. */
export function pathSegment(token: string): string {
  const segment = encodeURIComponent(token);
  if (/^\.{0,2}$/.test(segment) || segment.length > MAX_SEGMENT_CHARACTERS) {
    throw new Failure('receipt_refused', 'No store issues such a token.');
  }
  return segment;
}
