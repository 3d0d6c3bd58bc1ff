import { readFileSync } from 'node:fs';
import { readHousehold } from '@catkin/mobile/src/db/household-queries';
import { readOutbox } from '@catkin/mobile/src/db/outbox-queries';
import { expect, test } from 'vitest';
import { apiForPhones } from '../support/family-on-phone';
import { serverRecords } from '../support/seed-account';
import { newTestPhone } from '../support/test-phone';

const api = apiForPhones();

test('what version 1.0.0 stored on a phone opens whole, and the server takes all of it', async () => {
  const { token, user } = await api.signUp();
  const phone = await newTestPhone(api);
  const file = await phone.device.databases.open(`catkin-${user.id}.db`);
  await file.runScript(readFileSync(new URL('released/phone-1.0.0.sql', import.meta.url), 'utf8'));
  await phone.device.secrets.setItem('catkin.login', JSON.stringify({ token, user }));
  await phone.session.resume();

  const { db, memory } = phone.account;
  const household = await readHousehold(db);
  expect(household).toMatchObject({
    profiles: [{ name: 'Mia' }],
    home: { name: 'Berlin' },
    units: 'imperial',
    reminder: { time: '20:30' },
  });
  expect(await phone.diary(household.profiles[0].id)).toMatchObject({
    logs: [
      { log: { note: 'Unsent' }, snapshot: { pending: ['air', 'weather'] } },
      { log: { note: 'Sent 🤧', entries: [{ type: 'sneezing', severity: 2 }] }, snapshot: { pm25: 7 } },
    ],
    clearDays: [{ localDate: '2027-05-11' }],
  });
  expect(memory.get('entitlement').expiresAt).toBe('2027-06-10T09:00:00.000Z');
  expect(memory.get('alerts')).toMatchObject([{ alert: { cause: 'birch' } }]);

  await phone.settle();
  expect(await readOutbox(db)).toMatchObject({ unsent: 0, awaitingFeed: 0 });
  expect(await serverRecords(api, 'log', user.id)).toHaveLength(2);
  expect(await api.sql('select text from feedback')).toEqual([{ text: 'Queued' }]);
});
