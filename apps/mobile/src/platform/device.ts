import type { Coordinates } from '@catkin/core/place/grid';
import type { Clock } from '@catkin/core/time/local-time';
import type { BillingService } from './billing';
import type { NotificationService } from './notifications';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement, which is its own transaction. */
  query<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
  runScript(statements: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  open(name: string): Promise<SqlConnection>;
  remove(name: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Positioning {
  /** Asks for the permission if need be, then for a fix. */
  request(): Promise<Coordinates | 'denied' | 'unavailable'>;
  /** Never asks the user anything. */
  peek(): Promise<Coordinates | null>;
}

export interface DocumentSharing {
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, csv: string): Promise<void>;
  /** Deletes the copies that sharing left on the phone. */
  removeExports(): Promise<void>;
}

export interface DeviceClock extends Clock {
  timezone(): string;
}

/** Everything outside the app, as an entry point hands it in. */
export interface Device {
  apiUrl: string;
  clock: DeviceClock;
  newId(): string;
  /** For the session token. */
  secrets: KeyValueStorage;
  /** For what can be fetched again. */
  cache: KeyValueStorage;
  databases: DatabaseFiles;
  notifications: NotificationService;
  positioning: Positioning;
  sharing: DocumentSharing;
  /** Null in a build that has no binding to a store. */
  billing: BillingService | null;
}
