import { reminderLogMoment, type SymptomLog } from '@catkin/core/diary/log';
import { putRecord } from '@catkin/core/sync/merge';
import { v5 as uuidFromName } from 'uuid';
import { lastSavedLog } from '../db/diary-queries';
import { readHousehold } from '../db/household-queries';
import { heldStates } from '../db/record-store';
import type { ReminderDelivery } from '../platform/notifications';
import type { AccountContext } from './account-context';
import { logFromDraft, putLog } from './log-changes';
import { whereLogsGo } from './places';

export function changeReminder(
  { device, records }: AccountContext,
  enabled: boolean,
  time: string,
): Promise<void> {
  return records.edit(() => [
    putRecord('reminder', { id: 'reminder', enabled, time, timezone: device.clock.timezone() }),
  ]);
}

/** Makes the system's schedule match the setting. After travel, Android needs this to fire at the new local time. */
export async function scheduleReminder({ db, device: { notifications } }: AccountContext): Promise<void> {
  const { reminder } = await readHousehold(db);
  if (!reminder?.enabled || (await notifications.permission()) !== 'granted') return notifications.cancel();
  await notifications.registerAction();
  await notifications.scheduleDaily(reminder.time);
}

type ReminderOutcome = SymptomLog | 'alreadyLogged' | 'nothingToRepeat';

/** Logs the most recent chips again. The id comes from the delivery, so one tap is one log however often it is reported. */
export async function logFromReminder(
  context: AccountContext,
  delivery: ReminderDelivery,
): Promise<ReminderOutcome> {
  const { device, records, user } = context;
  const id = uuidFromName(`${delivery.identifier}@${delivery.deliveredAt}`, user.id);
  const moment = reminderLogMoment(delivery.deliveredAt, device.clock.now(), device.clock);
  let outcome: ReminderOutcome = 'alreadyLogged';
  await records.edit(async (sql) => {
    if ((await heldStates(sql, [{ kind: 'log', id }])).length > 0) return [];
    const last = await lastSavedLog(sql);
    outcome = 'nothingToRepeat';
    if (!last) return [];
    const draft = { profileId: last.profileId, symptoms: last.entries, note: '', moment };
    outcome = logFromDraft(device, draft, {
      id,
      source: 'notification',
      place: await whereLogsGo(context, sql),
    });
    return putLog(device, outcome);
  });
  return outcome;
}
