import { shiftDate } from '@catkin/core/time/local-time';
import { cityNamed, serverRecords } from '../support/seed-account';
import { expect, test } from './support/fixtures';

test('one tap saves for the selected person, and Undo takes it back', async ({ phone }) => {
  await phone.signInWith({ people: ['Mia', { name: 'Sam', hasAsthma: true }] });
  await phone.press('switch person', 'Sam');
  await phone.button('Cough').dblclick();
  await expect(phone.toast).toHaveText('Cough saved for SamUndo');
  await phone.press('Wheeze');
  await expect(phone.toast).toContainText('Wheeze saved for Sam');
  await phone.press('Undo');
  await expect(phone.toast).toHaveText('Undone');

  await phone.restart();
  await phone.tab('History');
  await expect(phone.button('2 moderate')).toHaveText(/^Cough 2 moderate11:0/);
  await phone.press('switch person', 'Mia');
  await expect(phone.heading('No logs yet')).toBeVisible();
});

test('"Feeling fine" shows as a clear day, and does not count toward the report', async ({ phone }) => {
  await phone.signInWith();
  await phone.press('Feeling fine');
  await expect(phone.toast).toContainText('clear day for Mia');
  await phone.tab('History');
  await expect(phone.text('Severity 0')).toBeVisible();
  await phone.press('’s report');
  await expect(phone.text('0 of 7 logs')).toBeVisible();
  await phone.press('Back', 'Remove the clear day');
  await expect(phone.heading('No logs yet')).toBeVisible();
});

test('Quick Log takes a person, severities, a note and an earlier time, and refuses what is wrong', async ({
  phone,
  stack,
}) => {
  const { profileIds } = await phone.signInWith({ people: ['Mia', 'Sam'] });
  const problem = phone.dialog.getByRole('alert');
  await phone.press('Log symptoms', 'Save');
  await expect(problem).toHaveText('Choose at least one symptom.');

  await phone.dialog.getByRole('radio', { name: 'Sam' }).click();
  await phone.dialog.getByRole('checkbox', { name: 'Headache' }).click();
  await phone.dialog.getByRole('radio', { name: '1 mild' }).click();
  await phone.field('Note').fill('  <b>After</b> football ');
  await phone.press('Change time');
  await phone.field('Time').fill('teatime');
  await phone.press('Save');
  await expect(problem).toContainText('Enter a time such as');
  await phone.field('Time').fill('8.30 pm');
  await phone.press('Save');
  await expect(problem).toContainText('cannot be in the future');
  await phone.press('A day earlier', 'Save');

  await expect(phone.toast).toContainText('Headache saved for Sam, yesterday at 20:30');
  await expect
    .poll(() => serverRecords(stack, 'log'))
    .toMatchObject([
      {
        profileId: profileIds.Sam,
        loggedAt: '2027-05-10T18:30:00.000Z',
        note: '<b>After</b> football',
        entries: [{ type: 'headache', severity: 1 }],
      },
    ]);
});

test('a note survives the sheet being closed by mistake', async ({ phone }) => {
  await phone.signInWith();
  await phone.press('Log symptoms');
  await phone.field('Note').fill('Half a thought');
  await phone.dialog.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(phone.dialog).toBeHidden();
  await phone.press('Log symptoms');
  await expect(phone.field('Note')).toHaveValue('Half a thought');
});

for (const gapMs of [0, 120]) {
  test(`Save tapped twice, ${gapMs} ms apart, is one log and presses nothing beneath`, async ({ phone }) => {
    await phone.signInWith();
    await phone.press('Log symptoms');
    await phone.dialog.getByRole('checkbox', { name: 'Cough' }).click();
    const save = phone.dialog.getByRole('button', { name: 'Save' });
    await save.hover();
    const { x, y, width, height } = await save.boundingBox();
    // Timed in the page, where a busy test runner cannot stretch the gap.
    await phone.page.evaluate(
      async ([left, top, gap]) => {
        document.elementFromPoint(left, top).click();
        if (gap) await new Promise((resolve) => setTimeout(resolve, gap));
        document.elementFromPoint(left, top).click();
      },
      [x + width * 0.6, y + height / 2, gapMs],
    );

    await expect(phone.dialog).toBeHidden();
    await expect(phone.page.getByRole('tab', { selected: true })).toContainText('Today');
    await phone.tab('History');
    await expect(phone.button('Cough')).toHaveCount(1);
  });
}

test('severe wheeze is saved, and then the urgent-care signs show, asthma or not', async ({
  phone,
  stack,
}) => {
  await phone.signInWith();
  await phone.press('Log symptoms');
  await phone.dialog.getByRole('checkbox', { name: 'Wheeze' }).click();
  await phone.dialog.getByRole('radio', { name: '3 severe' }).click();
  await phone.press('Save');
  await expect(phone.dialog).toContainText('Call your emergency number');
  await expect.poll(() => serverRecords(stack, 'log')).toHaveLength(1);
  await phone.press('Got it');
  await expect(phone.dialog).toBeHidden();
});

test('a log is edited, asks before changes are dropped, and is deleted with Undo', async ({ phone }) => {
  await phone.signInWith({ logs: [{ at: '2027-05-10T10:00:00Z' }] });
  await phone.tab('History');
  await phone.press('Sneezing', 'Edit');
  await phone.field('Note').fill('In the garden');
  await phone.app.getByRole('radio', { name: '3 severe' }).click();
  await phone.press('Back', 'Keep editing', 'Save');
  await expect(phone.heading('Mia’s log')).toBeVisible();
  await expect(phone.text('In the garden')).toBeVisible();

  await phone.press('Delete');
  await expect(phone.heading('No logs yet')).toBeVisible();
  await phone.press('Undo');
  await expect(phone.button('Sneezing')).toContainText(/3 severe.*In the garden.*Pollen 2/);
});

test('History reaches the oldest log without holding them all', async ({ phone }) => {
  const logs = Array.from({ length: 200 }, (_, age) => ({
    at: `${shiftDate('2027-05-10', -age)}T10:00:00Z`,
    note: `Day ${200 - age}.`,
  }));
  await phone.signInWith({ logs });
  await phone.tab('History');
  await phone.button('Day 200.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2500);
    await expect(phone.button('Day 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await phone.button('Sneezing').count()).toBeLessThan(80);
});

test('a log from 22:30 on 1 June in Los Angeles is still that in Berlin, also after an edit', async ({
  newPhone,
  stack,
}) => {
  stack.clock.set('2027-06-01T22:30:00-07:00');
  const abroad = await newPhone({ timezoneId: 'America/Los_Angeles' });
  const { email } = await abroad.signInWith({
    home: cityNamed('Los Angeles'),
    logs: [{ at: '2027-06-01T08:00:00-07:00' }],
  });
  await abroad.setTime('2027-06-01T22:30:00-07:00');
  await abroad.press('Runny nose');
  await expect.poll(() => serverRecords(stack, 'log')).toHaveLength(2);

  stack.clock.set('2027-06-05T10:00:00Z');
  const phone = await newPhone();
  await phone.signIn(email);
  await phone.openReport();
  await expect(phone.text('1 of 3 different days')).toBeVisible();
  await phone.press('Back', 'Runny nose');
  await expect(phone.heading('Tue 1 Jun, 22:30')).toBeVisible();
  await phone.press('Edit', 'Change time');
  await phone.field('Time').fill('21:00');
  await phone.press('Save');
  await expect
    .poll(async () => (await serverRecords(stack, 'log')).at(-1).loggedAt)
    .toBe('2027-06-02T04:00:00.000Z');
});

test('Today left open at 23:50 and resumed at 07:00 has the new date, and so has a log', async ({
  newPhone,
  stack,
}) => {
  stack.clock.set('2027-05-11T23:50:00+02:00');
  const phone = await newPhone();
  await phone.signInWith();
  await expect(phone.button('Tue 11 May')).toBeVisible();
  await phone.setTime('2027-05-12T07:00:00+02:00');
  await phone.resume();
  await expect(phone.button('Wed 12 May')).toBeVisible();
  await expect(phone.text('As of 07:00')).toBeVisible();
  await phone.press('Sneezing');
  await expect
    .poll(() => serverRecords(stack, 'snapshot'))
    .toMatchObject([{ takenAt: '2027-05-12T05:00:00.000Z', pending: [] }]);
  expect(await serverRecords(stack, 'log')).toMatchObject([{ localDate: '2027-05-12' }]);
});
