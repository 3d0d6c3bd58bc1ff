import type { User } from '../account/account';
import type { EnvSnapshot } from '../air/readings';
import type { CityToday } from '../place/location';

/** The most hours that one `POST /environment/batch` asks for and answers. */
export const SNAPSHOT_BATCH_POINTS = 200;

export type FailureCode =
  | 'invalid_request'
  | 'unauthorized'
  | 'wrong_code'
  | 'not_entitled'
  | 'not_found'
  | 'too_large'
  | 'rate_limited'
  | 'cursor_ahead'
  | 'receipt_refused'
  | 'receipt_in_use'
  | 'store_unavailable'
  | 'feed_unavailable'
  | 'mail_unavailable'
  | 'database_unavailable'
  | 'internal';

export interface FailureReply {
  error: { code: FailureCode; message: string; field?: string };
}

export interface LoginReply {
  token: string;
  user: User;
}

/** `pending` names the parts that the feed could not give. */
export interface EnvironmentReply extends EnvSnapshot {
  /** When the backend got the data from the feed; null when it got none. */
  fetchedAt: string | null;
}

export interface SnapshotBatchReply {
  /** One for each point, in order. */
  snapshots: EnvironmentReply[];
}

export interface CitiesReply {
  cities: CityToday[];
  /** When the oldest of the indexes came from the feed; null while there are none. */
  fetchedAt: string | null;
  credit: string;
}
