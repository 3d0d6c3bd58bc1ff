import type { Profile, Reminder, Units } from '@catkin/core/account/account';
import { withDefaultAlertSettings, type AlertSetting } from '@catkin/core/alerts/settings';
import type { Location } from '@catkin/core/place/location';
import type { RecordData, RecordKind } from '@catkin/core/sync/records';
import type { Sql } from './local-database';

export const HOUSEHOLD_KINDS: readonly RecordKind[] = [
  'profile',
  'location',
  'home',
  'units',
  'alertSetting',
  'reminder',
];

/** An account's people, places and settings: everything but the diary. */
export interface Household {
  /** Oldest first. */
  profiles: Profile[];
  home: Location | null;
  locations: Location[];
  units: Units;
  alertSettings: AlertSetting[];
  reminder: Reminder | null;
}

export async function readHousehold(sql: Sql): Promise<Household> {
  const rows = await sql.query<{ kind: RecordKind; data: string }>(
    'select kind, data from records where kind in (select value from json_each(?)) and data is not null',
    [JSON.stringify(HOUSEHOLD_KINDS)],
  );
  const all = <Kind extends RecordKind>(kind: Kind): RecordData[Kind][] =>
    rows.filter((row) => row.kind === kind).map(({ data }) => JSON.parse(data));
  const locations = all('location');
  const homeLocationId = all('home')[0]?.homeLocationId;
  return {
    profiles: all('profile').sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    home: locations.find(({ id }) => id === homeLocationId) ?? null,
    locations,
    units: all('units')[0]?.units ?? 'metric',
    alertSettings: withDefaultAlertSettings(all('alertSetting')),
    reminder: all('reminder')[0] ?? null,
  };
}
