import type { Profile, Units } from '@catkin/core/account/account';
import type { AlertSetting } from '@catkin/core/alerts/settings';
import { dropRecord, putRecord } from '@catkin/core/sync/merge';
import { isoAt } from '@catkin/core/time/instants';
import { readDiary } from '../db/diary-queries';
import { heldStates } from '../db/record-store';
import type { AccountContext } from './account-context';
import { dropLog } from './log-changes';

export type ProfileFields = Pick<Profile, 'name' | 'hasAsthma'>;

/** Adds the profile of this id, or changes it. One that has been removed meanwhile stays removed. */
export function storeProfile(
  { device, records, user }: AccountContext,
  id: string,
  fields: ProfileFields,
): Promise<void> {
  return records.edit(async (sql) => {
    const [held] = await heldStates(sql, [{ kind: 'profile', id }]);
    if (held?.data === null) return [];
    const createdAt = held?.data.createdAt ?? isoAt(device.clock.now());
    return [
      putRecord('profile', {
        id,
        userId: user.id,
        name: fields.name,
        hasAsthma: fields.hasAsthma,
        createdAt,
      }),
    ];
  });
}

export function removePerson({ records }: AccountContext, profileId: string): Promise<void> {
  return records.edit(async (sql) => {
    const { logs, clearDays } = await readDiary(sql, profileId);
    return [
      dropRecord('profile', profileId),
      ...logs.flatMap(({ log }) => dropLog(log)),
      ...clearDays.map(({ id }) => dropRecord('clearDay', id)),
    ];
  });
}

export function changeUnits({ records }: AccountContext, units: Units): Promise<void> {
  return records.edit(() => [putRecord('units', { id: 'units', units })]);
}

export function changeAlertSettings(
  { records }: AccountContext,
  settings: readonly AlertSetting[],
): Promise<void> {
  return records.edit(() =>
    settings.map((setting) => putRecord('alertSetting', { ...setting, id: setting.type })),
  );
}
