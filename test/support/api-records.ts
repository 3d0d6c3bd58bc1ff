import { randomUUID } from 'node:crypto';
import { dropRecord, nextState, putRecord } from '@catkin/core/sync/merge';
import { momentAt } from '@catkin/core/time/local-time';
import { sampleLog } from '@catkin/dev/server/sample-records';

let edits = 0;

/** A change as a phone would upload it, later than every state made before it. */
export const stateOf = (change) => nextState(change, undefined, (edits += 1), randomUUID());

export function newLog({ at = '2027-05-11T08:30:00Z', ...details } = {}) {
  const symptoms = [{ type: 'sneezing', severity: 2 }];
  return stateOf(putRecord('log', sampleLog(randomUUID(), momentAt(Date.parse(at), 120), symptoms, details)));
}

export const edited = (held, fields, now) =>
  nextState(putRecord(held.kind, { ...held.data, ...fields }), held, now, randomUUID());

export const deleted = (held, now) => nextState(dropRecord(held.kind, held.id), held, now, randomUUID());

export const alertSetting = (type, fields) =>
  putRecord('alertSetting', { id: type, type, enabled: true, threshold: 3, ...fields });

export async function pushStates({ http }, records) {
  return (await http.put('/sync').send({ records }).expect(200)).body;
}

export const pushChanges = (user, changes) => pushStates(user, changes.map(stateOf));

export async function pullPage({ http }, cursor = 0) {
  return (await http.get('/sync').query({ cursor }).expect(200)).body;
}
