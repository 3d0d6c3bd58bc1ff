import { findLog, logDates, readDiaryPage, readDiaryWithoutAir } from '@catkin/mobile/src/db/diary-queries';
import { readOutbox } from '@catkin/mobile/src/db/outbox-queries';
import { markFeelingFine, tapSymptom } from '@catkin/mobile/src/services/one-tap';
import { logFromReminder } from '@catkin/mobile/src/services/reminders';
import { expect, test } from 'vitest';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';

const api = apiForPhones();

test('no everyday statement reads the whole diary', async () => {
  const { phone, mia, logs } = await familyOnPhone(api, { logs: [{ at: '2027-05-10T10:00:00Z' }] });
  const { account, device } = phone;
  const [file] = device.databases.files.values();
  const steps = new Set();
  device.databases.beforeStatement = (statement, values) => {
    // The household's kinds are all small, and it alone may go by kind.
    if (statement.includes('where kind in')) return;
    for (const [, , , step] of file.exec(`explain query plan ${statement}`, values)[0]?.values ?? [])
      steps.add(`${step}: ${statement}`);
  };

  await markFeelingFine(account, mia);
  await (
    await tapSymptom(account, mia, 'cough')
  )();
  await logFromReminder(account, { identifier: 'reminder', deliveredAt: api.clock.now() });
  await phone.settle();
  await readDiaryPage(account.db, mia, undefined);
  await readDiaryWithoutAir(account.db, mia, { from: '2027-05-01' });
  await logDates(account.db, mia, { from: '2027-05-01' });
  await findLog(account.db, logs[0].id);
  await readOutbox(account.db);

  expect(steps.size).toBeGreaterThan(15);
  expect([...steps].filter((step) => /^SCAN (?!\S+ VIRTUAL)|\(kind=\?\)/.test(step))).toEqual([]);
});
