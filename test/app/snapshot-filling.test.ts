import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@catkin/core/time/instants';
import { momentOn } from '@catkin/core/time/local-time';
import { readOutbox } from '@catkin/mobile/src/db/outbox-queries';
import { editLog, saveLog } from '@catkin/mobile/src/services/logging';
import { tapSymptom } from '@catkin/mobile/src/services/one-tap';
import { expect, test } from 'vitest';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';
import { cityNamed, serverRecords } from '../support/seed-account';
import { draftFor } from '../support/test-phone';

const api = apiForPhones();
const WHOLE = { pm25: 7, tempC: 19, pending: [], credit: 'Test feed' };
const UNAIDED = { timeout: 30_000 };

/** Each breaks the feed in its way, and returns how to mend it. */
const FEED_FAULTS = {
  'does not answer'() {
    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    api.feed.delay = () => answered;
    return answer;
  },
  'is down'() {
    api.feed.setDown(true);
    return () => api.feed.setDown(false);
  },
  'has weather but no air'() {
    api.feed.down.air = true;
    return () => api.feed.setDown(false);
  },
};

test.each(Object.keys(FEED_FAULTS))(
  'while the feed %s, a log is saved and edited elsewhere; its snapshot fills after a restart and the edit stays',
  async (fault) => {
    const { phone, secondPhone, mia } = await familyOnPhone(api);
    const other = await secondPhone();
    other.account.upkeep.chores.snapshots.stop();
    await api.forgetFeed();
    const mend = FEED_FAULTS[fault]();

    const id = randomUUID();
    expect(await saveLog(phone.account, id, draftFor(mia))).toBe('saved');
    await phone.account.upkeep.chores.sync.run();
    await other.account.upkeep.chores.sync.run();
    const [seen] = await other.logs(mia);
    await editLog(other.account, id, draftFor(mia, { note: 'edited', moment: seen }));
    await other.account.upkeep.chores.sync.run();
    expect((await phone.diary(mia)).logs[0].snapshot.pending).toContain('air');

    await phone.restart();
    mend();
    await phone.settle();
    await other.settle();
    for (const each of [phone, other]) {
      expect((await each.diary(mia)).logs).toMatchObject([{ log: { note: 'edited' }, snapshot: WHOLE }]);
    }
  },
);

test.each(['server', 'feed'])('a snapshot fills in unaided once the %s is back', async (part) => {
  const { phone, mia } = await familyOnPhone(api);
  await api.forgetFeed();
  if (part === 'server') phone.wire.cut();
  else api.feed.setDown(true);
  await tapSymptom(phone.account, mia, 'cough');
  expect(await phone.account.upkeep.chores.snapshots.run()).toBe(false);
  phone.wire.mend();
  api.feed.setDown(false);
  await expect.poll(async () => (await phone.diary(mia)).logs[0].snapshot, UNAIDED).toMatchObject(WHOLE);
});

test('hundreds of waiting logs each get their own hour, in a few calls', async () => {
  const { phone, mia, userId } = await familyOnPhone(api);
  await api.forgetFeed();
  api.feed.air = (at) => ({ birch: (at / HOUR_MS) % 1000 });
  phone.account.upkeep.stop();
  for (let index = 0; index < 450; index++) {
    const moment = momentOn(phone.device.clock, api.clock.now() - 3 * index * HOUR_MS);
    await saveLog(phone.account, randomUUID(), draftFor(mia, { moment }));
  }
  await phone.restart();
  await phone.settle();

  const { logs } = await phone.diary(mia);
  expect(
    logs.filter(({ log, snapshot }) => snapshot.pollen.birch === (Date.parse(log.loggedAt) / HOUR_MS) % 1000),
  ).toHaveLength(450);
  expect(phone.wire.routes.filter((route) => route === 'POST /environment/batch')).toHaveLength(3);
  expect(
    (await serverRecords(api, 'snapshot', userId)).filter(({ pending }) => pending.length === 0),
  ).toHaveLength(450);
});

test('a log in Delhi at 10:10 gets the whole 04:00 UTC hour', async () => {
  api.clock.set('2027-05-11T10:10:00+05:30');
  api.feed.air = (at) => ({ ozone: new Date(at).getUTCHours() });
  const { phone, mia } = await familyOnPhone(api, { home: cityNamed('Delhi') });
  phone.device.clock.zone = 'Asia/Kolkata';
  await tapSymptom(phone.account, mia, 'cough');
  await phone.settle();
  expect((await phone.diary(mia)).logs).toMatchObject([
    { log: { utcOffsetMinutes: 330 }, snapshot: { ...WHOLE, ozone: 4 } },
  ]);
});

test('a log from a fast clock is kept, and its snapshot waits for that hour', async () => {
  const { phone, mia, userId } = await familyOnPhone(api);
  phone.device.clock.skewMs = DAY_MS;
  await tapSymptom(phone.account, mia, 'cough');
  await phone.settle();
  expect(await serverRecords(api, 'log', userId)).toHaveLength(1);
  expect(await readOutbox(phone.account.db)).toMatchObject({ unsent: 0, awaitingFeed: 1 });
  api.clock.advance(DAY_MS);
  await phone.settle();
  expect((await phone.diary(mia)).logs[0].snapshot).toMatchObject(WHOLE);
});
