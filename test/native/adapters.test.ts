import { MINUTE_MS } from '@catkin/core/time/instants';
import { until } from './support/until';
import { Handset } from './system/handset';

let handset;
beforeEach(() => void (handset = new Handset().startProcess()));

test('the token can be read while the phone is locked, until it is removed', async () => {
  const { expoSecrets } = handset.adapter('expo-secrets');
  await expoSecrets.setItem('catkin.login', 'token');
  handset.keychain.isLocked = true;
  expect(await expoSecrets.getItem('catkin.login')).toBe('token');
  await expoSecrets.removeItem('catkin.login');
  expect(await expoSecrets.getItem('catkin.login')).toBeNull();
});

test('a write runs once, outlasts the process, and goes with its database', async () => {
  const first = await handset.adapter('expo-databases').expoDatabases.open('a.db');
  await first.runScript('create table notes (text, size, tag)');
  await first.query('insert into notes values (?, ?, ?)', ['花粉 🌳', 1.5, null]);

  const { expoDatabases } = handset.startProcess().adapter('expo-databases');
  const second = await expoDatabases.open('a.db');
  expect(await second.query('select * from notes')).toEqual([{ text: '花粉 🌳', size: 1.5, tag: null }]);
  await second.close();
  await expoDatabases.remove('a.db');
  expect(handset.sqlite.files.size).toBe(0);
});

test.each([
  ['Europe/Berlin', '2027-05-12T00:00:00Z', 120],
  ['America/New_York', '2027-05-12T04:00:59.999Z', -240],
  ['America/New_York', '2027-01-01T02:00:00Z', -300],
  ['Asia/Kathmandu', '2027-05-31T20:00:00Z', 345],
])('after a flight to %s with the app still running, the offset at %s is %d', (zone, instant, offset) => {
  const { clock } = handset.adapter('phone-services').phoneServices();
  handset.travelTo(zone);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(clock.offsetAt(Date.parse(instant))).toBe(offset);
});

describe('positioning', () => {
  const LEEDS = { lat: 53.8, lon: -1.6 };
  let location, positioning;
  beforeEach(() => {
    location = handset.location;
    positioning = handset.adapter('expo-positioning').expoPositioning;
  });

  test('it asks for a rough fix and rounds it, and only a request may show a dialog', async () => {
    expect(await positioning.peek()).toBeNull();
    expect(await positioning.request()).toEqual(LEEDS);
    expect(await positioning.peek()).toEqual(LEEDS);
    const accuracy = jest.requireActual('expo-location').Accuracy.Low;
    expect(location.prompts).toBe(1);
    expect(location.requests).toEqual([
      { accuracy, mayShowUserSettingsDialog: true },
      { accuracy, mayShowUserSettingsDialog: false },
    ]);
  });

  test('the last known position serves only while it is recent', async () => {
    location.lastKnown = { timestamp: Date.now(), coords: { latitude: 52.52, longitude: 13.41 } };
    expect(await positioning.request()).toEqual({ lat: 52.5, lon: 13.4 });
    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);
    expect(await positioning.request()).toEqual(LEEDS);
  });

  test('a refusal is told apart from location being switched off', async () => {
    location.fix = () => Promise.reject(new Error('Location services are disabled'));
    expect(await positioning.request()).toBe('unavailable');
    location.allows = false;
    expect(await positioning.request()).toBe('denied');
  });

  test('a fix that never comes is given up', async () => {
    location.fix = () => new Promise(() => undefined);
    const outcome = positioning.request();
    await until(() => expect(location.requests).toHaveLength(1));
    jest.advanceTimersByTime(15_000);
    expect(await outcome).toBe('unavailable');
  });
});

describe('sharing', () => {
  let sheet, sharing;
  beforeEach(() => {
    sheet = handset.shareSheet;
    sharing = handset.adapter('expo-sharing').expoSharing;
  });

  test('a file goes out under its own name, and stays until the next export or the removal', async () => {
    await sharing.sharePdf('catkin-report-zoë.pdf', '<h1>Zoë</h1>');
    await sharing.shareCsv('catkin-logs-花子.csv', 'Person\n花子');
    expect(sheet.shared).toMatchObject([
      { name: 'catkin-report-zoë.pdf', mimeType: 'application/pdf', content: '<h1>Zoë</h1>' },
      { name: 'catkin-logs-花子.csv', mimeType: 'text/csv', content: 'Person\n花子' },
    ]);
    expect(sheet.shared.map(({ file }) => file.exists)).toEqual([false, true]);

    await sharing.removeExports();
    const { Paths } = jest.requireActual('expo-file-system');
    expect(Paths.cache.list().flatMap((folder) => folder.list())).toEqual([]);
  });

  test('a double tap opens one sheet, whose file stays', async () => {
    await Promise.all([sharing.sharePdf('a.pdf', '<p>'), sharing.sharePdf('a.pdf', '<p>')]);
    expect(sheet.shared.map(({ file }) => file.exists)).toEqual([true]);
  });

  test('a failed export is reported, and the next one works', async () => {
    jest.spyOn(sheet, 'print').mockRejectedValueOnce(new Error('No space left'));
    await expect(sharing.sharePdf('a.pdf', '<p>')).rejects.toThrow('No space left');
    await sharing.sharePdf('a.pdf', '<p>');
    expect(sheet.shared).toHaveLength(1);
  });
});

describe('the background task', () => {
  test('it is registered in minutes, and reports whether the refresh worked', async () => {
    const refresh = jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false);
    handset.adapter('background-refresh').refreshInBackground(refresh);
    await until(() => expect([...handset.tasks.registered.values()]).toEqual([{ minimumInterval: 180 }]));
    expect([await handset.tasks.run(), await handset.tasks.run()]).toEqual(['success', 'failed']);
  });

  test('where the system allows none, the app starts without it', async () => {
    handset.tasks.status = 'restricted';
    const warned = new Promise((resolve) => console.warn.mockImplementationOnce(resolve));
    handset.adapter('background-refresh').refreshInBackground(async () => true);
    expect(await warned).toMatch('Skipped registering');
    expect(handset.tasks.registered.size).toBe(0);
  });
});
