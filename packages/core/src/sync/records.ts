import type { Profile, Reminder, Units } from '../account/account';
import type { EnvSnapshot } from '../air/readings';
import type { AlertSetting, AlertType } from '../alerts/settings';
import type { ClearDay, SymptomLog } from '../diary/log';
import type { Location } from '../place/location';

/** Everything that syncs, by kind. */
export interface RecordData {
  profile: Profile;
  log: SymptomLog;
  snapshot: EnvSnapshot;
  clearDay: ClearDay;
  location: Location;
  home: { id: 'home'; homeLocationId: string };
  units: { id: 'units'; units: Units };
  alertSetting: AlertSetting & { id: AlertType };
  reminder: Reminder & { id: 'reminder' };
}

export type RecordKind = keyof RecordData;

/** Places one state of a record among all its other states. */
export interface Version {
  /** How often the record has been deleted or restored. */
  generation: number;
  /** The editing phone's clock in ms, but always past the state that it edited. */
  editedAt: number;
  /** Random, to settle a tie. */
  editId: string;
}

/** One state of a record. A deleted record keeps no data. */
export type SyncRecord<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: Version & { kind: K; id: string; deletedAt: string | null; data: RecordData[K] | null };
}[Kind];

/** The most records in one upload or one page of a download. */
export const SYNC_BATCH_RECORDS = 500;

export interface SyncPage {
  records: SyncRecord[];
  cursor: number;
  hasMore: boolean;
}

export interface SyncRefusal {
  /** The record's position in the upload. */
  index: number;
  field: string;
  message: string;
}

export interface SyncReceipt {
  refused: SyncRefusal[];
  /** A phone that had pulled up to `cursorBefore` holds everything up to `cursor`, and need not pull it back. */
  cursorBefore: number;
  cursor: number;
}

export function recordKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

export function affectsAlerts(kind: RecordKind): boolean {
  return kind === 'home' || kind === 'location' || kind === 'alertSetting';
}
