import { HOUR_MS, MINUTE_MS } from '@catkin/core/time/instants';
import { until } from './support/until';
import { Handset, OS, START } from './system/handset';

let handset, centre, service;

function startApp() {
  service = handset.startProcess().adapter('expo-notifications').expoNotifications();
}

function setAppState(state) {
  jest.requireActual('react-native').AppState.currentState = state;
}

function listen() {
  const taps = [];
  service.onAction(async (tap) => void taps.push(tap));
  return taps;
}

async function showReminder() {
  await service.registerAction();
  await service.scheduleDaily('21:00');
  centre.fire('reminder');
  return centre.shown.get('reminder').at;
}

const message = (id, inMs, more) => ({
  id,
  title: 'Birch pollen is very high',
  body: 'Keep the windows shut.',
  showAt: Date.now() + inMs,
  silent: false,
  alerts: [{ id, cause: null }],
  ...more,
});

beforeEach(() => {
  handset = new Handset();
  centre = handset.notifications;
  startApp();
});

describe('permission', () => {
  test('a fresh install has not been asked, and its prompt leaves badges out', async () => {
    expect(await service.permission()).toBe('undetermined');
    expect(await service.requestPermission()).toBe('granted');
    expect(centre.prompts).toEqual([{ ios: { allowAlert: true, allowSound: true }, android: undefined }[OS]]);
  });

  test('it is denied once the system will not ask again', async () => {
    centre.allows = false;
    expect(await service.requestPermission()).toBe({ ios: 'denied', android: 'undetermined' }[OS]);
    expect(await service.requestPermission()).toBe('denied');
  });

  test('it is denied while notifications are switched off in the system’s settings', async () => {
    await service.requestPermission();
    centre.switchOff();
    expect(await service.permission()).toBe('denied');
  });
});

describe('the reminder', () => {
  test('moved and set again after restarts, it is one; cancelled, it leaves the alerts', async () => {
    await service.scheduleDaily('18:00');
    for (const state of ['background', 'active']) {
      startApp();
      setAppState(state);
      await service.scheduleDaily('20:30');
      expect([...centre.pending.values()]).toMatchObject([
        { trigger: { type: 'daily', hour: 20, minute: 30 } },
      ]);
    }
    await service.scheduleAlerts([message('tomorrow', 20 * HOUR_MS)]);
    await service.cancel();
    expect([...centre.pending.keys()]).toEqual(['tomorrow']);
  });

  test('the background task leaves its alarm alone, unless the phone has travelled', async () => {
    await service.scheduleDaily('20:00');
    const schedule = jest.spyOn(centre, 'schedule');
    setAppState('background');
    await service.scheduleDaily('20:00');
    expect(schedule).toHaveBeenCalledTimes(0);

    handset.travelTo('America/New_York');
    await service.scheduleDaily('20:00');
    expect(schedule).toHaveBeenCalledTimes(1);

    setAppState('active');
    await service.scheduleDaily('20:00');
    expect(schedule).toHaveBeenCalledTimes(2);
  });
});

describe('alerts', () => {
  test('each call replaces those that are still ahead, and keeps the reminder', async () => {
    await service.scheduleDaily('20:00');
    await service.scheduleAlerts([message('withdrawn', HOUR_MS), message('revised', HOUR_MS)]);
    const revised = message('revised', 2 * HOUR_MS);
    await service.scheduleAlerts([revised]);
    expect([...centre.pending.keys()]).toEqual(['reminder', 'revised']);
    expect(centre.pending.get('revised').trigger).toMatchObject({ type: 'date', timestamp: revised.showAt });
  });

  test('one whose alarm is running late is not lost to a refresh', async () => {
    await service.scheduleAlerts([message('late', HOUR_MS)]);
    jest.setSystemTime(Date.parse(START) + HOUR_MS + 20 * MINUTE_MS);
    await service.scheduleAlerts([]);
    expect([...centre.pending.keys()]).toEqual(['late']);
  });

  test.each([-HOUR_MS, 0, 900])('one that is due in %d ms shows at once', async (inMs) => {
    await service.scheduleAlerts([message('now', inMs)]);
    expect([...centre.shown.keys()]).toEqual(['now']);
    expect(centre.pending.size).toBe(0);
  });

  test('one at night makes no sound, with the app open or not', async () => {
    await service.scheduleAlerts([message('night', 0, { silent: true }), message('day', 0)]);
    expect(centre.shown.get('night').content).toMatchObject({ sound: false, interruptionLevel: 'passive' });
    expect(await centre.askHandler('night')).toMatchObject({ shouldShowList: true, shouldPlaySound: false });
    expect(await centre.askHandler('day')).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  test('on Android every notification has a named channel', async () => {
    await service.scheduleDaily('20:00');
    await service.scheduleAlerts([message('ahead', HOUR_MS), message('night', 0, { silent: true })]);
    const { DEFAULT, LOW } = jest.requireActual('expo-notifications').AndroidImportance;
    const all = [...centre.pending.values(), ...centre.shown.values()];
    const android = [
      { name: 'Daily reminder', importance: DEFAULT },
      { name: 'Pollen and air alerts', importance: DEFAULT },
      { name: 'Alerts at night (silent)', importance: LOW },
    ];
    expect(all.flatMap(({ trigger }) => centre.channels.get(trigger?.channelId) ?? [])).toEqual(
      { ios: [], android }[OS],
    );
  });
});

describe('taps', () => {
  test('the button that launched the app is reported once, in milliseconds, and its notification goes', async () => {
    const deliveredAt = await showReminder();
    handset.endProcess();
    centre.tap('reminder', 'Log symptoms');
    startApp();
    expect(listen()).toEqual([{ kind: 'logSymptoms', identifier: 'reminder', deliveredAt }]);
    await until(() => expect([centre.lastResponse, centre.shown.size]).toEqual([null, 0]));
    expect(listen()).toEqual([]);
    expect(centre.categories.get('reminder')).toMatchObject([{ options: { opensAppToForeground: true } }]);
  });

  test('one that could not be handled is reported again', async () => {
    await showReminder();
    const warned = new Promise((resolve) => console.warn.mockImplementationOnce(resolve));
    const stop = service.onAction(() => Promise.reject(new Error('The disk is full')));
    centre.tap('reminder', 'Log symptoms');
    await warned;
    stop();
    expect(listen()).toMatchObject([{ kind: 'logSymptoms' }]);
  });

  test('the reminder’s body is not its button, and an alert comes back whole', async () => {
    const taps = listen();
    await showReminder();
    await service.scheduleAlerts([message('today', 0)]);
    centre.tap('reminder');
    centre.tap('today');
    expect(taps).toEqual([{ kind: 'reminder' }, { kind: 'alert', alerts: [{ id: 'today', cause: null }] }]);
  });

  test.each([
    ['a local notification', { content: {}, trigger: null }],
    ['a push', { content: { data: { alerts: 'on' } }, trigger: { type: 'push' } }],
  ])('%s that is not the app’s own is forgotten', async (_kind, request) => {
    const taps = listen();
    centre.show({ identifier: 'other', ...request });
    centre.tap('other');
    await until(() => expect(centre.lastResponse).toBeNull());
    expect(taps).toEqual([]);
  });
});

test('clearing leaves nothing for the next account', async () => {
  await showReminder();
  await service.scheduleAlerts([message('today', 0), message('tomorrow', 20 * HOUR_MS)]);
  centre.tap('reminder', 'Log symptoms');
  await service.clearAll();
  expect([...centre.pending, ...centre.shown, ...listen()]).toEqual([]);
});
