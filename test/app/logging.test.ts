import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@catkin/core/time/instants';
import { momentOn, shiftDate } from '@catkin/core/time/local-time';
import { readDiaryPage } from '@catkin/mobile/src/db/diary-queries';
import { readHousehold } from '@catkin/mobile/src/db/household-queries';
import { editLog, removeLog, saveLog } from '@catkin/mobile/src/services/logging';
import { markFeelingFine, tapSymptom } from '@catkin/mobile/src/services/one-tap';
import { followGps } from '@catkin/mobile/src/services/places';
import { describe, expect, test } from 'vitest';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';
import { cityNamed } from '../support/seed-account';
import { draftFor } from '../support/test-phone';

const api = apiForPhones();
const typesIn = (logs) => logs.map(({ entries }) => entries.map(({ type }) => type));

describe('one tap', () => {
  test('taps within two minutes join one log, and Undo takes back the last', async () => {
    const { phone, mia, sam } = await familyOnPhone(api);
    const undoFirst = await tapSymptom(phone.account, mia, 'sneezing');
    api.clock.advance(2 * MINUTE_MS);
    const undoSecond = await tapSymptom(phone.account, mia, 'itchyEyes');
    await tapSymptom(phone.account, sam, 'cough');
    expect(typesIn(await phone.logs(mia))).toEqual([['sneezing', 'itchyEyes']]);

    await undoSecond();
    expect(await phone.logs(mia)).toMatchObject([{ entries: [{ type: 'sneezing', severity: 2 }] }]);
    await undoFirst();
    expect(await phone.logs(mia)).toEqual([]);
    expect(typesIn(await phone.logs(sam))).toEqual([['cough']]);
  });

  test('a double tap is one entry, and a tap after two minutes a new log', async () => {
    const { phone, mia } = await familyOnPhone(api);
    await Promise.all([tapSymptom(phone.account, mia, 'cough'), tapSymptom(phone.account, mia, 'cough')]);
    api.clock.advance(2 * MINUTE_MS + 1);
    await tapSymptom(phone.account, mia, 'cough');
    expect(typesIn(await phone.logs(mia))).toEqual([['cough'], ['cough']]);
  });

  test('"Feeling fine" is one clear day and no log, and gives way to a log', async () => {
    const { phone, mia } = await familyOnPhone(api);
    await markFeelingFine(phone.account, mia);
    await markFeelingFine(phone.account, mia);
    expect(await phone.diary(mia)).toMatchObject({ logs: [], clearDays: [{ localDate: '2027-05-11' }] });
    await tapSymptom(phone.account, mia, 'cough');
    expect(await markFeelingFine(phone.account, mia)).toBeNull();
  });
});

describe('saving and editing', () => {
  test('a draft with no symptom, a future time or too long a note is refused', async () => {
    const { phone, mia } = await familyOnPhone(api);
    const save = (changes) => saveLog(phone.account, randomUUID(), draftFor(mia, changes));
    expect(await save({ symptoms: [] })).toBe('noSymptoms');
    expect(await save({ moment: momentOn(phone.device.clock, api.clock.now() + 1) })).toBe('inFuture');
    expect(await save({ note: '🤧'.repeat(281) })).toBe('noteTooLong');
    expect(await phone.logs(mia)).toEqual([]);
  });

  test('a write that fails leaves neither the log nor its snapshot', async () => {
    const { phone, mia } = await familyOnPhone(api);
    await phone.account.db.query(
      "create trigger disk_full before insert on records when new.kind = 'snapshot' begin select raise(abort, 'full'); end",
    );
    await expect(saveLog(phone.account, randomUUID(), draftFor(mia))).rejects.toThrow('full');
    expect(await phone.logs(mia)).toEqual([]);
  });

  test('moving a log to another hour fetches that hour, and other edits keep the snapshot', async () => {
    api.feed.air = (at) => ({ birch: new Date(at).getUTCHours() });
    const { phone, mia, logs } = await familyOnPhone(api, { logs: [{ at: '2027-05-11T08:30:00Z' }] });
    const moveTo = async (instant) => {
      await editLog(
        phone.account,
        logs[0].id,
        draftFor(mia, { moment: momentOn(phone.device.clock, Date.parse(instant)) }),
      );
      await phone.settle();
      return (await phone.diary(mia)).logs[0].snapshot;
    };
    expect(await moveTo('2027-05-11T08:59:00Z')).toMatchObject({
      id: logs[0].envSnapshotId,
      pollen: { birch: 8 },
    });
    expect(await moveTo('2027-05-02T15:10:00Z')).toMatchObject({
      takenAt: '2027-05-02T15:00:00.000Z',
      pollen: { birch: 15 },
    });
  });

  test('an edit does not bring back a deleted log, but Undo does, snapshot and all', async () => {
    const { phone, mia, logs } = await familyOnPhone(api, {
      logs: [{ at: '2027-05-11T08:30:00Z', note: 'kept' }],
    });
    const before = await phone.diary(mia);
    const undo = await removeLog(phone.account, logs[0].id);
    expect(await editLog(phone.account, logs[0].id, draftFor(mia))).toBe('gone');
    await phone.settle();
    await undo();
    await phone.settle();
    expect(await phone.diary(mia)).toEqual(before);
  });
});

describe('the place of a log', () => {
  test('looking at another city does not change it', async () => {
    const { phone, mia } = await familyOnPhone(api);
    phone.account.selection.setState({ viewedPlace: cityNamed('Delhi') });
    await tapSymptom(phone.account, mia, 'cough');
    expect((await phone.logs(mia))[0].place).toEqual({ name: 'Berlin', lat: 52.5, lon: 13.4 });
  });

  test('it follows GPS at once, while home moves only beyond 25 km', async () => {
    const { phone, mia } = await familyOnPhone(api);
    phone.device.positioning.fix = { lat: 53.81, lon: -1.52 };
    await followGps(phone.account);
    async function logAt(fix) {
      api.clock.advance(HOUR_MS);
      phone.device.positioning.fix = fix;
      await phone.settle();
      await tapSymptom(phone.account, mia, 'cough');
      return [(await phone.logs(mia))[0].place, (await readHousehold(phone.account.db)).home];
    }
    expect(await logAt({ lat: 53.94, lon: -1.52 })).toMatchObject([
      { lat: 53.9 },
      { name: 'Near Leeds', lat: 53.8 },
    ]);
    expect(await logAt({ lat: 57.48, lon: -4.22 })).toMatchObject([
      { lat: 57.5 },
      { name: 'Current location', lat: 57.5 },
    ]);
    expect(await logAt(null)).toMatchObject([{ lat: 57.5 }, { lat: 57.5 }]);
  });
});

test('paging reaches every log once, and splits no day', async () => {
  const logs = Array.from({ length: 140 }, (_, index) => ({
    at: `${shiftDate('2027-05-10', -Math.floor(index / 7))}T1${index % 7}:00:00Z`,
  }));
  const { phone, mia } = await familyOnPhone(api, { logs });
  const pages = [await readDiaryPage(phone.account.db, mia, undefined)];
  while (pages.at(-1).before) pages.push(await readDiaryPage(phone.account.db, mia, pages.at(-1).before));
  expect(pages.map((page) => page.logs.length)).toEqual([35, 35, 35, 35, 0]);
  expect(new Set(pages.flatMap((page) => page.logs.map(({ log }) => log.id))).size).toBe(140);
});
