import { accounts } from '@catkin/api/db/schema';
import type { ServerServices } from '@catkin/api/services/assemble';
import { SNAPSHOT_BATCH_POINTS } from '@catkin/core/api/replies';
import type { SymptomLog } from '@catkin/core/diary/log';
import { blankSnapshot, fillSnapshot } from '@catkin/core/diary/snapshot';
import type { Symptom } from '@catkin/core/diary/symptoms';
import { placeOf, type City, type Place } from '@catkin/core/place/location';
import { nextState, putRecord, type Change } from '@catkin/core/sync/merge';
import type { SyncRecord } from '@catkin/core/sync/records';
import { isoAt } from '@catkin/core/time/instants';
import type { Moment } from '@catkin/core/time/local-time';
import { v5 as uuidFromName } from 'uuid';

export const BERLIN: City = { id: 'berlin-de', name: 'Berlin', country: 'Germany', lat: 52.5, lon: 13.4 };

/** Makes the account of an address, unless it exists, and returns its id. */
export async function sampleUser({ db, now }: ServerServices, authSubject: string): Promise<string> {
  const [user] = await db
    .insert(accounts)
    .values({ authSubject, createdAt: new Date(now()) })
    .onConflictDoUpdate({ target: accounts.authSubject, set: { authSubject } })
    .returning();
  if (!user) throw new Error('The sample account was not stored.');
  return user.id;
}

export function homeIn(city: City): Change[] {
  const location = { id: city.id, ...placeOf(city), country: city.country, isMetro: true, saved: false };
  return [
    putRecord('location', { ...location, source: 'metro' }),
    putRecord('home', { id: 'home', homeLocationId: city.id }),
  ];
}

/** Ids derive from names, so that making the same sample again adds nothing. */
export function sampleProfile(userId: string, name: string, { hasAsthma = false, rank = 0 } = {}): Change {
  return putRecord('profile', {
    id: uuidFromName(name, userId),
    userId,
    name,
    hasAsthma,
    createdAt: isoAt(rank),
  });
}

export function sampleLog(
  profileId: string,
  moment: Moment,
  symptoms: readonly Symptom[],
  { note = null, place = BERLIN }: { note?: string | null; place?: Place } = {},
): SymptomLog {
  const id = uuidFromName(moment.loggedAt, profileId);
  return {
    id,
    profileId,
    ...moment,
    createdAt: moment.loggedAt,
    source: 'app',
    note,
    place: placeOf(place),
    envSnapshotId: uuidFromName('snapshot', id),
    entries: symptoms.map((symptom) => ({ id: uuidFromName(symptom.type, id), logId: id, ...symptom })),
  };
}

/** The logs, each with the snapshot that the server gives for its hour. */
export async function withSnapshots(
  { snapshots }: ServerServices,
  logs: readonly SymptomLog[],
): Promise<Change[]> {
  const changes: Change[] = [];
  for (let start = 0; start < logs.length; start += SNAPSHOT_BATCH_POINTS) {
    const batch = logs.slice(start, start + SNAPSHOT_BATCH_POINTS);
    const answers = await snapshots.many(
      batch.map(({ place, loggedAt }) => ({ ...place, at: loggedAt })),
      `sample ${start}`,
    );
    batch.forEach((log, index) => {
      const blank = blankSnapshot(log.envSnapshotId ?? '', log.place, log.loggedAt);
      changes.push(
        putRecord('log', log),
        putRecord('snapshot', fillSnapshot(blank, answers[index] ?? blank) ?? blank),
      );
    });
  }
  return changes;
}

/** As the oldest possible state, so that whatever a user has done to a sample record stands. */
export function asFirstState(change: Change): SyncRecord {
  return nextState(change, undefined, 0, 'sample');
}

export async function upload(
  { sync }: ServerServices,
  userId: string,
  changes: readonly Change[],
): Promise<void> {
  const [refusal] = (await sync.push(userId, changes.map(asFirstState))).refused;
  if (refusal) throw new Error(`A sample record was refused: ${refusal.message}`);
}
