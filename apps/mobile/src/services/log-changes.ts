import type { LogDraft, LogWithAir, SymptomEntry, SymptomLog } from '@catkin/core/diary/log';
import { blankSnapshot, snapshotHour } from '@catkin/core/diary/snapshot';
import { SYMPTOM_TYPES, type Symptom } from '@catkin/core/diary/symptoms';
import type { Place } from '@catkin/core/place/location';
import { dropRecord, putRecord, type Change } from '@catkin/core/sync/merge';
import { tidyText } from '@catkin/core/text/characters';
import { momentOn } from '@catkin/core/time/local-time';
import type { Device } from '../platform/device';

/** In the symptom list's order. An entry that stays keeps its id. */
export function entriesFor(
  device: Device,
  log: Pick<SymptomLog, 'id' | 'entries'>,
  symptoms: readonly Symptom[],
): SymptomEntry[] {
  return SYMPTOM_TYPES.flatMap((type) => symptoms.find((symptom) => symptom.type === type) ?? []).map(
    ({ type, severity }) => ({
      id: log.entries.find((entry) => entry.type === type)?.id ?? device.newId(),
      logId: log.id,
      type,
      severity,
    }),
  );
}

export function logFromDraft(
  device: Device,
  draft: LogDraft,
  { id, source, place }: { id: string; source: SymptomLog['source']; place: Place },
): SymptomLog {
  const now = momentOn(device.clock);
  const { loggedAt, localDate, utcOffsetMinutes } = draft.moment ?? now;
  return {
    id,
    profileId: draft.profileId,
    loggedAt,
    localDate,
    utcOffsetMinutes,
    createdAt: now.loggedAt,
    source,
    note: tidyText(draft.note) || null,
    place,
    envSnapshotId: null,
    entries: entriesFor(device, { id, entries: [] }, draft.symptoms),
  };
}

/** Stores a log. If it is new, or has moved to another hour, it gets a snapshot that is still to be filled. */
export function putLog(device: Device, log: SymptomLog, before?: SymptomLog): Change[] {
  if (before && snapshotHour(before.loggedAt) === snapshotHour(log.loggedAt)) {
    return [putRecord('log', { ...log, envSnapshotId: before.envSnapshotId })];
  }
  const snapshot = blankSnapshot(device.newId(), log.place, log.loggedAt);
  return [putRecord('log', { ...log, envSnapshotId: snapshot.id }), putRecord('snapshot', snapshot)];
}

export function dropLog({ id, envSnapshotId }: SymptomLog): Change[] {
  return [dropRecord('log', id), ...(envSnapshotId ? [dropRecord('snapshot', envSnapshotId)] : [])];
}

export function restoreLog(device: Device, { log, snapshot }: LogWithAir): Change[] {
  return snapshot ? [putRecord('log', log), putRecord('snapshot', snapshot)] : putLog(device, log);
}
