import type { ServerServices } from '@catkin/api/services/assemble';
import { zoneAt } from '@catkin/api/services/zones';
import type { SymptomLog } from '@catkin/core/diary/log';
import type { Severity, Symptom, SymptomType } from '@catkin/core/diary/symptoms';
import { toCell } from '@catkin/core/place/grid';
import { placeOf } from '@catkin/core/place/location';
import type { DayMeans } from '@catkin/core/report/history';
import { putRecord, type Change } from '@catkin/core/sync/merge';
import { momentOfWallClock } from '@catkin/core/time/local-time';
import { v5 as uuidFromName } from 'uuid';
import { chance } from './noise';
import {
  BERLIN,
  homeIn,
  sampleLog,
  sampleProfile,
  sampleUser,
  upload,
  withSnapshots,
} from './sample-records';

export const SAMPLE_FAMILY_EMAIL = 'family@catkin.example';

interface SamplePerson {
  name: string;
  hasAsthma: boolean;
  symptoms: SymptomType[];
  /** The day's total severity, before chance has its say. */
  burden(day: DayMeans): number;
  notes: string[];
}

const PEOPLE: SamplePerson[] = [
  {
    name: 'Mia',
    hasAsthma: false,
    symptoms: ['sneezing', 'itchyEyes', 'runnyNose', 'fatigue'],
    burden: ({ birch }) => (14 * (birch ?? 0)) / ((birch ?? 0) + 70),
    notes: [
      'After the playground',
      'Rubbed her eyes all through dinner',
      'School trip to the park',
      'Slept with the window open',
    ],
  },
  {
    name: 'Sam',
    hasAsthma: true,
    symptoms: ['cough', 'wheeze', 'headache'],
    burden: ({ pm25 }) => Math.min(7, ((pm25 ?? 0) - 4) / 3),
    notes: ['Cycled to work', 'Needed the reliever once'],
  },
];

const LOG_TIMES = ['11:40', '12:30', '13:15', '14:50', '15:20', '16:05', '17:20'];
const FORGETFULNESS = 0.1;

/** Spreads a total severity over a person's symptoms, the first getting the most. */
function symptomsAdding(total: number, types: readonly SymptomType[]): Symptom[] {
  const count = Math.min(types.length, Math.ceil(total / 2));
  return types
    .slice(0, count)
    .map((type, index) => ({ type, severity: Math.min(3, Math.ceil((total - index) / count)) as Severity }));
}

/** A family in Berlin with 90 days of logs that follow the sample air. Running it again adds the days since. */
export async function seedSampleFamily(services: ServerServices): Promise<void> {
  const userId = await sampleUser(services, SAMPLE_FAMILY_EMAIL);
  const pastDays = (await services.histories.of(toCell(BERLIN), userId)).days.slice(0, -1);
  const changes: Change[] = homeIn(BERLIN);
  const logs: SymptomLog[] = [];

  for (const [rank, { name, hasAsthma, symptoms, burden, notes }] of PEOPLE.entries()) {
    const profile = sampleProfile(userId, name, { hasAsthma, rank });
    changes.push(profile);
    for (const day of pastDays) {
      const luck = (subject: string): number => chance(name, day.date, subject);
      const total = Math.round(burden(day) + 2 * (luck('noise') - 0.7));
      if (luck('forgot') < FORGETFULNESS) continue;
      if (total < 1) {
        const id = uuidFromName(day.date, profile.id);
        changes.push(
          putRecord('clearDay', { id, profileId: profile.id, localDate: day.date, place: placeOf(BERLIN) }),
        );
        continue;
      }
      const time = LOG_TIMES[Math.floor(luck('time') * LOG_TIMES.length)] ?? '12:00';
      const note = total > 4 ? notes[Math.floor(luck('note') * 3 * notes.length)] : undefined;
      const moment = momentOfWallClock(day.date, time, zoneAt(BERLIN).offsetAt);
      logs.push(sampleLog(profile.id, moment, symptomsAdding(total, symptoms), { note }));
    }
  }
  await upload(services, userId, [...changes, ...(await withSnapshots(services, logs))]);
}
