import { shiftDate } from '@catkin/core/time/local-time';
import { phoneTests } from './support/phone';
import { until } from './support/until';

const test = phoneTests();

const BIRCH_DAYS = Array.from({ length: 10 }, (_, index) => shiftDate('2027-05-11', -3 * index));
const FAMILY = {
  people: ['Mia', { name: 'Sam', hasAsthma: true }],
  logs: BIRCH_DAYS.map((date) => ({ at: `${date}T08:00:00Z`, symptoms: { sneezing: 3, itchyEyes: 2 } })),
};

test('every screen draws, with no complaint on the console', async (phone, api) => {
  await api.ask('setBirchDays', BIRCH_DAYS);
  const { logs, profileIds } = await phone.signInWith(FAMILY);
  const screens = {
    '/': /^Birch pollen/,
    '/forecast': 'Sat 15',
    '/cities': /Tokyo/,
    '/history': 'Severity 5',
    '/day/2027-05-12': 'Birch',
    [`/log/${logs[0].id}`]: '19 °C',
    [`/log/${logs[0].id}/edit`]: 'Edit log',
    '/report': 'Purchases are not available in this build.',
    '/settings': 'Sign out',
    '/settings/alerts': 'Daily reminder',
    '/settings/about': 'Data credits',
    '/settings/feedback': 'Send feedback',
    '/settings/person/new': 'Add a person',
    [`/settings/person/${profileIds.Sam}`]: 'Sam',
    '/alerts': 'Recent alerts',
  };
  for (const [path, text] of Object.entries(screens)) {
    await phone.open(path);
    await phone.text(text);
  }
  await phone.press(/Birch/);
  await phone.find('heading', 'Pollen alert');
});

test('the report draws its chart, and its PDF and the CSV reach the share sheet', async (phone, api) => {
  await api.ask('setBirchDays', BIRCH_DAYS);
  await phone.signInWith({ ...FAMILY, paidDays: 30 });
  await phone.open('/report');
  await phone.find('heading', /^Symptoms and birch/);
  const chart = phone.screen.getAllByRole('img').find(({ props }) => props.onLayout);
  phone.fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const paths = chart.findAllByType('RNSVGPath').map(({ props }) => props.d);
  expect(paths.length).toBeGreaterThan(BIRCH_DAYS.length);
  expect(paths.join()).not.toMatch(/NaN|undefined/);
  expect(chart.findAllByType('RNSVGTSpan').map(({ props }) => props.content)).toContain('11 May');

  const { shared } = phone.shareSheet;
  await phone.press('Share as PDF');
  await until(() => expect(shared).toHaveLength(1));
  await phone.open('/settings');
  await phone.press(/Export logs as CSV/, 'Mia');
  await until(() =>
    expect(shared).toMatchObject([
      { name: 'catkin-report-mia-2027-05-11.pdf', content: expect.stringContaining('<svg') },
      {
        name: 'catkin-logs-mia-2027-05-11.csv',
        content: expect.stringContaining('"Mia","2027-05-11","10:00"'),
      },
    ]),
  );
});

test('after severe wheeze the urgent-care card waits for the sheet, since iOS shows one modal at a time', async (phone) => {
  await phone.signInWith({});
  await phone.press('Log symptoms');
  await phone.choose('checkbox', 'Wheeze');
  await phone.choose('radio', '3 severe');
  await phone.press('Save');
  await phone.find('heading', /urgent care/);
  expect(phone.screen.UNSAFE_root.findAllByType('Modal')).toHaveLength(1);
});
