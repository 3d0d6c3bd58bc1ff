import { randomUUID } from 'node:crypto';
import { MAX_NOTE_CHARACTERS } from '@catkin/core/diary/log';
import { blankSnapshot } from '@catkin/core/diary/snapshot';
import { SYMPTOM_TYPES } from '@catkin/core/diary/symptoms';
import { putRecord } from '@catkin/core/sync/merge';
import { SYNC_BATCH_RECORDS } from '@catkin/core/sync/records';
import { BERLIN, sampleProfile } from '@catkin/dev/server/sample-records';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { edited, newLog, pullPage, pushStates, stateOf } from '../support/api-records';
import { startTestApi } from '../support/test-api';

let api, user;
beforeAll(async () => {
  api = await startTestApi();
  user = await api.signUp();
});
afterAll(() => api.stop());

const logWith = (fields) => edited(newLog(), fields, 2e6);
const blank = blankSnapshot(randomUUID(), BERLIN, '2027-05-11T08:30:00Z');
const snapshotWith = (fields) => stateOf(putRecord('snapshot', { ...blank, ...fields }));

async function roundTrip(records) {
  const { refused, cursorBefore } = await pushStates(user, records);
  return { refused, kept: (await pullPage(user, cursorBefore)).records };
}

test.each([
  ['280 emoji and CJK characters', '🤧花粉𠮷'.repeat(MAX_NOTE_CHARACTERS / 4)],
  ['joined emoji and loose accents', '👩‍👩‍👧 e\u0301 \u202eabc'],
  ['quotes, escapes and line breaks', `'); drop table records; -- "\\u0000" $1 \${path}\r\n\t<b>`],
])('a note of %s comes back unchanged', async (_, note) => {
  const log = newLog({ note });
  expect(await roundTrip([log])).toEqual({ refused: [], kept: [log] });
});

test('a log from a phone whose clock runs a year fast is kept', async () => {
  const at = '2028-05-11T09:00:00Z';
  const log = edited(newLog({ at }), {}, Date.parse(at));
  expect(await roundTrip([log])).toEqual({ refused: [], kept: [log] });
});

test.each([
  ['a note of 281 characters', 'data.note', logWith({ note: '🤧'.repeat(MAX_NOTE_CHARACTERS + 1) })],
  ['a NUL in a note', 'data.note', logWith({ note: 'a\0b' })],
  ['half an emoji in a note', 'data.note', logWith({ note: 'a\ud83eb' })],
  ['a log with no symptom', 'data.entries', logWith({ entries: [] })],
  ['30 February', 'data.localDate', logWith({ localDate: '2027-02-30' })],
  ['a six-digit year', 'data.localDate', logWith({ localDate: '+010000-01' })],
  ['an exact position', 'data.place.lat', logWith({ place: { name: 'Home', lat: 52.5163, lon: 13.4 } })],
  ['an unknown field', 'data', logWith({ mood: 'low' })],
  ['a negative level', 'data.pm25', snapshotWith({ pm25: -1 })],
  ['a level as text', 'data.pollen.grass', snapshotWith({ pollen: { ...blank.pollen, grass: '18' } })],
  ['a missing level', 'data.mold', snapshotWith({ mold: undefined })],
  ['an unknown species', 'data.pollen', snapshotWith({ pollen: { ...blank.pollen, hazel: 1 } })],
  ['a snapshot without its pollen', 'data.pollen', snapshotWith({ pollen: undefined })],
  ['a name of spaces', 'data.name', stateOf(sampleProfile(randomUUID(), '   '))],
  ['an id that differs from its data', 'id', { ...newLog(), id: randomUUID() }],
  ['data on a deleted record', 'deletedAt', { ...newLog(), deletedAt: '2027-05-11T09:00:00Z' }],
  ['an unknown kind', 'kind', { ...newLog(), kind: 'constructor' }],
  ['null', 'record', null],
])('%s is refused at %s, and the records around it are kept', async (_, field, bad) => {
  const [before, after] = [newLog(), newLog()];
  expect(await roundTrip([before, bad, after])).toEqual({
    refused: [{ index: 1, field, message: expect.any(String) }],
    kept: [before, after],
  });
});

test('a full batch of the largest logs fits in one upload', async () => {
  // JSON spells a control character in six bytes, which is more than any emoji takes.
  const heaviest = (length) => '\u0001'.repeat(length);
  const logs = Array.from({ length: SYNC_BATCH_RECORDS }, () =>
    logWith({
      source: 'notification',
      note: heaviest(MAX_NOTE_CHARACTERS),
      place: { name: heaviest(200), lat: -89.9, lon: -179.9 },
      entries: SYMPTOM_TYPES.map((type) => ({ id: randomUUID(), logId: randomUUID(), type, severity: 3 })),
    }),
  );
  expect(await roundTrip(logs)).toEqual({ refused: [], kept: logs });
});

test('a batch that is one record too long is refused whole', async () => {
  const records = Array.from({ length: SYNC_BATCH_RECORDS + 1 }, () => newLog());
  const { body } = await user.http.put('/sync').send({ records }).expect(400);
  expect(body.error.field).toBe('records');
  expect(await api.sql('select from records where id = $1', [records[0].id])).toEqual([]);
});
