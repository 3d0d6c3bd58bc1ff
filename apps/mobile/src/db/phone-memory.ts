import type { Feedback } from '@catkin/core/account/feedback';
import type { HeldAlert } from '@catkin/core/alerts/delivery';
import type { Entitlement, Receipt } from '@catkin/core/entitlement/entitlement';
import type { Place } from '@catkin/core/place/location';
import type { ReportWindow } from '@catkin/core/report/history';
import type { LocalDatabase } from './local-database';

/** What an account keeps on this phone alone. */
export interface Remembered {
  /** How far the server's records have been pulled. */
  cursor: number;
  /** Whether a pull has ever finished, and so whether an empty phone means an empty account. */
  hasPulled: boolean;
  /** Where GPS last saw the phone. */
  position: Place | null;
  selection: { profileId: string | null; reportWindow: ReportWindow };
  notificationsOffered: boolean;
  alerts: HeldAlert[];
  feedback: Feedback[];
  entitlement: Entitlement | null;
  /** A purchase or restore that the server has not answered yet: just begun, or with its receipt. */
  openPurchase: 'begun' | Receipt | null;
  /** The server was asked to delete the account, and its answer has not arrived. */
  erasing: boolean;
}

const NOTHING_YET: Remembered = {
  cursor: 0,
  hasPulled: false,
  position: null,
  selection: { profileId: null, reportWindow: 30 },
  notificationsOffered: false,
  alerts: [],
  feedback: [],
  entitlement: null,
  openPurchase: null,
  erasing: false,
};

/** Read once as the account opens. A change shows only when it is in SQLite. */
export class PhoneMemory {
  private readonly listeners = new Set<(key: keyof Remembered) => void>();

  private constructor(
    private readonly db: LocalDatabase,
    private readonly values: Remembered,
  ) {}

  static async load(db: LocalDatabase): Promise<PhoneMemory> {
    const rows = await db.query<{ key: string; value: string }>('select key, value from memory');
    const stored = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
    return new PhoneMemory(db, { ...NOTHING_YET, ...stored });
  }

  get<Key extends keyof Remembered>(key: Key): Remembered[Key] {
    return this.values[key];
  }

  set<Key extends keyof Remembered>(key: Key, value: Remembered[Key]): Promise<void> {
    return this.update(key, () => value);
  }

  update<Key extends keyof Remembered>(
    key: Key,
    change: (value: Remembered[Key]) => Remembered[Key],
  ): Promise<void> {
    return this.db.inTurn(async (sql) => {
      const value = change(this.values[key]);
      const json = JSON.stringify(value);
      if (json === JSON.stringify(this.values[key])) return;
      await sql.query('insert or replace into memory (key, value) values (?, ?)', [key, json]);
      this.values[key] = value;
      for (const listener of this.listeners) listener(key);
    });
  }

  readonly onChange = (listener: (key: keyof Remembered) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
