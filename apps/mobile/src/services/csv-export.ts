import type { Profile, Units } from '@catkin/core/account/account';
import { FACTORS, type Factor } from '@catkin/core/air/factors';
import { readingOf } from '@catkin/core/air/readings';
import type { LogWithAir } from '@catkin/core/diary/log';
import { SYMPTOM_TYPES, totalSeverity } from '@catkin/core/diary/symptoms';
import { momentOn, timeOfMoment } from '@catkin/core/time/local-time';
import Papa from 'papaparse';
import { readDiary } from '../db/diary-queries';
import { factorName, inUnits, unitOf } from '../i18n/air';
import { exportText } from '../i18n/settings';
import { symptomName } from '../i18n/symptoms';
import type { AccountContext } from './account-context';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet would run as a formula. */
const FORMULA_START = /^[=+\-@\t\r]/;

function logsAsCsv(profile: Profile, logs: readonly LogWithAir[], units: Units): string {
  const { columns } = exportText;
  const fields = [
    ...columns.before,
    ...SYMPTOM_TYPES.map((type) => symptomName[type]),
    ...columns.between,
    ...FACTORS.map((factor) => `${factorName[factor]} (${unitOf(factor, units)})`),
    ...columns.after,
  ];
  const data = logs.map(({ log, snapshot }) => {
    const reading = (factor: Factor): number | null => {
      const value = snapshot && readingOf(snapshot, factor);
      return value === null ? null : Number(inUnits(factor, value, units).toFixed(2));
    };
    return [
      ...[profile.name, log.localDate, timeOfMoment(log), log.loggedAt, log.place.name, log.source],
      ...SYMPTOM_TYPES.map((type) => log.entries.find((entry) => entry.type === type)?.severity),
      ...[totalSeverity(log.entries), log.note],
      ...FACTORS.map(reading),
      ...[snapshot?.aqi, snapshot?.credit],
    ];
  });
  // Text is always quoted, so that a semicolon in it splits no cell where that is the list separator.
  const quotes = (value: unknown): boolean => typeof value === 'string';
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_START, quotes });
}

/** False when the person has no logs to export. */
export async function shareLogsAsCsv(
  { db, device }: AccountContext,
  profile: Profile,
  units: Units,
): Promise<boolean> {
  const { logs } = await db.inTurn((sql) => readDiary(sql, profile.id));
  if (logs.length === 0) return false;
  const fileName = exportText.fileName('logs', profile.name, momentOn(device.clock).localDate);
  await device.sharing.shareCsv(`${fileName}.csv`, logsAsCsv(profile, logs.reverse(), units));
  return true;
}
