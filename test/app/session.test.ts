import { randomUUID } from 'node:crypto';
import { readHousehold } from '@catkin/mobile/src/db/household-queries';
import { saveLog } from '@catkin/mobile/src/services/logging';
import { changeReminder } from '@catkin/mobile/src/services/reminders';
import { describe, expect, test, vi } from 'vitest';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';
import { serverRecords } from '../support/seed-account';
import { draftFor } from '../support/test-phone';

const api = apiForPhones();
const signedOut = (phone, reason) =>
  expect
    .poll(() => phone.session.store.getState(), { timeout: 30_000 })
    .toMatchObject({ phase: 'signedOut', reason });

function leftOn({ device: { databases, secrets, cache, notifications } }) {
  const { reminder, pending, shown } = notifications.centre;
  return [
    ...databases.files.keys(),
    ...secrets.items.keys(),
    ...cache.items.keys(),
    reminder ?? [],
    pending,
    shown,
  ].flat();
}

async function withUnsentLog() {
  api.feed.air = () => ({ birch: 300 });
  const family = await familyOnPhone(api);
  await family.phone.device.notifications.requestPermission();
  await changeReminder(family.phone.account, true, '20:00');
  await family.phone.settle();
  family.phone.wire.cut();
  await saveLog(family.phone.account, randomUUID(), draftFor(family.mia, { note: 'unsent' }));
  await family.phone.settle();
  return family;
}

describe('a 401', () => {
  test('keeps unsent logs for that account, and from any other', async () => {
    const { phone, email, userId, mia } = await withUnsentLog();
    await api.sql('delete from sessions where user_id = $1', [userId]);
    phone.wire.mend();
    await phone.settle();
    await signedOut(phone, 'expired');

    await phone.signIn('someone-else@example.com');
    expect(await phone.logs(mia)).toEqual([]);
    expect(await serverRecords(api, 'log', phone.account.user.id)).toEqual([]);
    await phone.session.signOut(phone.account);

    await phone.signIn(email);
    expect(await serverRecords(api, 'log', userId)).toMatchObject([{ note: 'unsent' }]);
  });

  test('keeps them also from a new account at the address of a deleted one', async () => {
    const { phone, secondPhone, email, mia } = await withUnsentLog();
    const other = await secondPhone();
    await other.session.deleteAllData(other.account);
    phone.wire.mend();
    await phone.settle();
    await signedOut(phone, 'expired');
    await phone.signIn(email);
    expect(await phone.logs(mia)).toEqual([]);
    expect(await api.sql('select from records where user_id = $1', [phone.account.user.id])).toEqual([]);
  });
});

describe('signing out', () => {
  test('with everything sent, leaves nothing on the phone and no session', async () => {
    const { phone, userId } = await withUnsentLog();
    phone.wire.mend();
    await phone.settle();
    await phone.session.signOut(phone.account);
    expect(leftOn(phone)).toEqual([]);
    expect(await api.sql('select from sessions where user_id = $1', [userId])).toEqual([]);
  });

  test('with an unsent log, keeps it for the next sign-in', async () => {
    const { phone, email, userId } = await withUnsentLog();
    await phone.session.signOut(phone.account);
    phone.wire.mend();
    await phone.signIn(email);
    expect(await serverRecords(api, 'log', userId)).toMatchObject([{ note: 'unsent' }]);
  });
});

describe('deleting all data', () => {
  test('deletes nothing offline, and everything online', async () => {
    const { phone, mia, userId } = await withUnsentLog();
    expect(await phone.session.deleteAllData(phone.account)).toBe('offline');
    expect(await phone.logs(mia)).toHaveLength(1);
    expect(leftOn(phone).length).toBeGreaterThan(5);

    phone.wire.mend();
    expect(await phone.session.deleteAllData(phone.account)).toBe('erased');
    expect(leftOn(phone)).toEqual([]);
    expect(await api.sql('select from users where id = $1', [userId])).toEqual([]);
  });

  test('finishes by itself when only the server’s reply was lost', async () => {
    const { phone } = await withUnsentLog();
    phone.wire.fault = (route) => route === 'DELETE /me' && 'loseReply';
    await phone.session.deleteAllData(phone.account);
    await signedOut(phone, 'erased');
    expect(leftOn(phone)).toEqual([]);
  });

  test('that never reached the server does not turn a later 401 into a wipe', async () => {
    const { phone, userId } = await withUnsentLog();
    phone.wire.fault = (route) => route === 'DELETE /me' && 'loseRequest';
    expect(await phone.session.deleteAllData(phone.account)).toBe('unconfirmed');
    await phone.account.upkeep.erasureCheck.run();
    await api.sql('delete from sessions where user_id = $1', [userId]);
    await phone.settle();
    await signedOut(phone, 'expired');
    expect(phone.device.databases.files.size).toBe(1);
  });
});

test('a token that outlived a reinstall fills the empty database, and deletes nothing', async () => {
  const { phone, mia } = await familyOnPhone(api, { logs: [{ at: '2027-05-01T10:00:00Z' }] });
  await phone.quit();
  phone.device.databases.files.clear();
  await phone.restart();
  await phone.settle();
  expect((await readHousehold(phone.account.db)).profiles).toHaveLength(2);
  expect(await phone.logs(mia)).toHaveLength(1);
});

test('a database from a newer version is left as it is', async () => {
  const { phone, mia } = await familyOnPhone(api, { logs: [{ at: '2027-05-01T10:00:00Z' }] });
  const [file] = phone.device.databases.files.values();
  const [{ user_version: version }] = await phone.account.db.query('pragma user_version');
  vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  file.exec('pragma user_version = 999');
  await phone.restart();
  expect(phone.session.store.getState()).toEqual({ phase: 'broken' });
  file.exec(`pragma user_version = ${version}`);
  await phone.session.resume();
  expect(await phone.logs(mia)).toHaveLength(1);
});
