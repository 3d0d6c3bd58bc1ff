import { serverRecords } from '../support/seed-account';
import { followBirch } from './support/birch-diary';
import { expect, test } from './support/fixtures';

const culprits = (phone) => phone.app.getByRole('list', { name: 'Likely culprits' }).getByRole('listitem');
const graph = (phone) => phone.app.getByRole('img', { name: 'with symptoms' });

test('acceptance 10: deleting a log recomputes the graph and the culprits, offline too', async ({
  phone,
  stack,
}) => {
  const spike = {
    from: Date.parse('2027-05-09T00:00:00+02:00'),
    to: Date.parse('2027-05-10T00:00:00+02:00'),
  };
  stack.feed.air = (at) => ({ birch: at >= spike.from && at < spike.to ? 300 : 0 });
  const mild = [1, 2, 3, 4, 5, 6].map((day) => ({ at: `2027-05-0${day}T10:00:00Z`, symptoms: { cough: 1 } }));
  await phone.signInWith({
    paidDays: 30,
    logs: [...mild, { at: '2027-05-09T10:00:00Z', symptoms: { sneezing: 3, itchyEyes: 3 } }],
  });
  await phone.openReport();
  // Half the weight is on the one high day: (150 − 10) / 53.85.
  await expect(culprits(phone)).toHaveText([/Birch pollen 2\.60/]);
  await expect(graph(phone)).toHaveAccessibleName(/^7 days with symptoms.*9 May, at severity 6/);

  await phone.page.context().setOffline(true);
  await phone.press('Back', 'Sneezing', 'Delete', '’s report');
  await expect(phone.heading('No clear trigger yet')).toBeVisible();
  await expect(culprits(phone)).toHaveCount(0);
  await expect(graph(phone)).toHaveAccessibleName(/^6 days with symptoms.*at severity 1/);
});

test('a real trigger leads the report, and is marked on Today and in the forecast', async ({
  phone,
  stack,
}) => {
  await phone.signInWith({ paidDays: 30, logs: followBirch(stack.feed) });
  await expect(phone.text('Mia’s trigger')).toBeVisible();
  await phone.tab('Forecast');
  await expect(phone.button('Birch: hard day for Mia')).toHaveText([/^Fri 14/, /^Sat 15/]);

  await phone.openReport();
  await expect(phone.heading('Birch pollen is Mia’s most likely trigger')).toBeVisible();
  await expect(culprits(phone)).toHaveText([/Birch pollen.*Strong evidence/]);
  await expect(phone.heading('What goes with birch pollen').locator('..')).toHaveText(
    /Sneezing.*Itchy eyes(?!.*Headache)/,
  );
  await phone.app.getByRole('radio', { name: '90 days' }).click();
  await phone.press('Show as a table');
  await expect(phone.app.getByRole('listitem').filter({ hasText: 'grains/m³' })).toHaveCount(90);
});

test('when the alert threshold would miss hard days, one tap lowers it', async ({ phone, stack }) => {
  await phone.signInWith({ paidDays: 30, logs: followBirch(stack.feed, { peak: 90 }) });
  await phone.openReport();
  await phone.press('Alert from pollen band 2');
  await expect(phone.heading('Your alerts would miss hard days')).toBeHidden();
  await expect
    .poll(() => serverRecords(stack, 'alertSetting'))
    .toEqual([{ id: 'pollen', type: 'pollen', enabled: true, threshold: 2 }]);
});

test('while the area’s history is missing, the report says so and does not guess', async ({
  phone,
  stack,
}) => {
  const history = `${stack.urls.api}/history*`;
  await phone.page.route(history, (route) => route.abort());
  await phone.signInWith({ paidDays: 30, logs: followBirch(stack.feed) });
  await phone.openReport();
  await expect(phone.heading('The area’s history is missing')).toBeVisible();
  await expect(graph(phone)).toBeVisible();
  await expect(phone.heading(/trigger|culprits/)).toHaveCount(0);
  await phone.page.unroute(history);
  await phone.resume();
  await expect(phone.heading('most likely trigger')).toBeVisible();
});

test('the handout is one person’s, keeps names and notes as text, and fits two pages at its fullest', async ({
  phone,
  stack,
}, testInfo) => {
  const name = '<img src=x onerror=alert(1)> & Co';
  const logs = [
    ...followBirch(stack.feed, { note: `</td><h1>${'花'.repeat(271)}` }),
    { at: '2027-05-10T18:00:00Z', who: 'Ana', note: 'Ana’s own' },
  ];
  await phone.signInWith({ paidDays: 30, people: [name, 'Ana'], logs });
  await phone.openReport();
  await phone.press('Share as PDF');
  const html = await phone.page.locator('#handout').getAttribute('srcdoc');

  const paper = await phone.page.context().newPage();
  await paper.setContent(html);
  await expect(paper.locator('h1')).toHaveText(`Symptom and trigger report: ${name}`);
  await expect(paper.locator('body')).toContainText(
    /most likely trigger.*Sneezing.*<\/td><h1>花.*Method.*Test feed/s,
  );
  await expect(paper.locator('img').or(paper.getByText('Ana’s own'))).toHaveCount(0);
  const pdf = await paper.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('handout.pdf') });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
