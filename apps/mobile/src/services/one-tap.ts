import { acceptsMoreTaps, type ClearDay, type DiarySlice } from '@catkin/core/diary/log';
import { DEFAULT_SEVERITY, type SymptomType } from '@catkin/core/diary/symptoms';
import { dropRecord, putRecord } from '@catkin/core/sync/merge';
import { momentOn, shiftDate } from '@catkin/core/time/local-time';
import { findLog, latestLogs, readDiary } from '../db/diary-queries';
import type { Sql } from '../db/local-database';
import type { AccountContext } from './account-context';
import { dropLog, entriesFor, logFromDraft, putLog } from './log-changes';
import type { Undo } from './logging';
import { whereLogsGo } from './places';

/** Enough to see past the logs that a phone with a fast clock has dated ahead. */
const LOGS_TO_CONSIDER = 10;

function takeBack({ device, records }: AccountContext, logId: string, type: SymptomType): Promise<void> {
  return records.edit(async (sql) => {
    const log = (await findLog(sql, logId))?.log;
    if (!log) return [];
    const entries = log.entries.filter((entry) => entry.type !== type);
    return entries.length > 0 ? putLog(device, { ...log, entries }, log) : dropLog(log);
  });
}

/** Saves a symptom, in the log of the last two minutes if there is one. Null when it is in that log already. */
export async function tapSymptom(
  context: AccountContext,
  profileId: string,
  type: SymptomType,
): Promise<Undo | null> {
  const { device, records } = context;
  const symptom = { type, severity: DEFAULT_SEVERITY };
  let undo: Undo | null = null;
  await records.edit(async (sql) => {
    const recent = await latestLogs(sql, profileId, LOGS_TO_CONSIDER);
    const open = recent.find((log) => acceptsMoreTaps(log, device.clock.now()));
    if (open?.entries.some((entry) => entry.type === type)) return [];
    const id = open?.id ?? device.newId();
    undo = () => takeBack(context, id, type);
    if (open)
      return putLog(device, { ...open, entries: entriesFor(device, open, [...open.entries, symptom]) }, open);
    const draft = { profileId, symptoms: [symptom], note: '', moment: null };
    return putLog(
      device,
      logFromDraft(device, draft, { id, source: 'app', place: await whereLogsGo(context, sql) }),
    );
  });
  return undo;
}

function readDay(sql: Sql, profileId: string, date: string): Promise<DiarySlice> {
  return readDiary(sql, profileId, { from: date, before: shiftDate(date, 1) });
}

/** Two phones can each have marked the day, so all its marks go. */
export async function unmarkClearDay(
  { records }: AccountContext,
  profileId: string,
  date: string,
): Promise<Undo> {
  let marks: ClearDay[] = [];
  await records.edit(async (sql) => {
    marks = (await readDay(sql, profileId, date)).clearDays;
    return marks.map(({ id }) => dropRecord('clearDay', id));
  });
  return () => records.edit(() => marks.map((mark) => putRecord('clearDay', mark)));
}

/** Records today as a clear day. Null when today has a log, which overrides it. */
export async function markFeelingFine(context: AccountContext, profileId: string): Promise<Undo | null> {
  const { device, records } = context;
  const { localDate } = momentOn(device.clock);
  let undo: Undo | null = null;
  await records.edit(async (sql) => {
    const { logs, clearDays } = await readDay(sql, profileId, localDate);
    if (logs.length > 0) return [];
    undo = () => unmarkClearDay(context, profileId, localDate);
    if (clearDays.length > 0) return [];
    return [
      putRecord('clearDay', {
        id: device.newId(),
        profileId,
        localDate,
        place: await whereLogsGo(context, sql),
      }),
    ];
  });
  return undo;
}
