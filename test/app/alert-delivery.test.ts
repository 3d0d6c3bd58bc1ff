import { arrivedAlerts } from '@catkin/core/alerts/delivery';
import { HOUR_MS } from '@catkin/core/time/instants';
import { momentOn, timeOfMoment } from '@catkin/core/time/local-time';
import { changeAlertSettings } from '@catkin/mobile/src/services/household';
import { setHomeCity } from '@catkin/mobile/src/services/places';
import { expect, test } from 'vitest';
import { NO_POLLEN } from '../doubles/fixed-feed';
import { apiForPhones, familyOnPhone } from '../support/family-on-phone';
import { cityNamed } from '../support/seed-account';

const api = apiForPhones();

async function notifiedPhone() {
  const { phone } = await familyOnPhone(api);
  await phone.device.notifications.requestPermission();
  await phone.settle();
  return phone;
}

const centreOf = (phone) => phone.device.notifications.centre;
const listOf = (phone) => arrivedAlerts(phone.account.memory.get('alerts'), api.clock.now());

function deliveries(phone) {
  return centreOf(phone).shown.map(({ shownAt, tap }) => {
    const moment = momentOn(phone.device.clock, shownAt);
    return `${moment.localDate.slice(5)} ${timeOfMoment(moment)} ${tap.alerts.map(({ type }) => type).join('+')}`;
  });
}

test('over a week with a changing forecast, a clock change and three days unopened, each due alert arrives once', async () => {
  api.clock.set('2027-03-25T08:00:00+01:00');
  const phone = await notifiedPhone();
  const high = { birch: 300 };
  const smog = { aqi: 160, pm25Index: 160 };
  let forecast = {};
  api.feed.air = (at) => forecast[momentOn(phone.device.clock, at).localDate.slice(8)] ?? {};
  const revise = (days) => () => (forecast = { ...forecast, ...days });
  const open = () => phone.restart().then(phone.settle).then(phone.quit);
  const events = {
    '25 09:00': revise({ 25: high, 26: high, 27: high }),
    '25 10:00': open,
    // Friday's alert is withdrawn, and the phone hears of it in time.
    '25 15:00': revise({ 25: { birch: 900 }, 26: {}, 28: smog, 29: high }),
    '25 16:00': open,
    '26 20:00': open,
    // The phone hears nothing of these: Monday's alert still arrives, and Sunday's pollen does not.
    '27 12:00': revise({ 28: { ...smog, ...high }, 29: {} }),
    '30 05:00': revise({ 30: high }),
    '30 06:00': open,
    '30 12:00': open,
    '31 22:00': revise({ 31: smog }),
    '31 23:00': open,
  };
  await phone.quit();
  for (let hour = 0; hour < 7 * 24; hour++) {
    api.clock.advance(HOUR_MS);
    const moment = momentOn(phone.device.clock);
    phone.device.notifications.deliverDue();
    await events[`${moment.localDate.slice(8)} ${timeOfMoment(moment)}`]?.();
    await api.services.alerts.raiseAll();
  }

  expect(deliveries(phone)).toEqual([
    '03-25 10:00 pollen',
    '03-27 07:00 pollen',
    '03-28 07:00 pollution+aqi',
    '03-29 07:00 pollen',
    '03-30 07:00 pollen',
    '03-31 23:00 pollution+aqi',
  ]);
  const { shown } = centreOf(phone);
  expect(shown.map(({ silent }) => silent)).toEqual([false, false, false, false, false, true]);
  expect(shown.map(({ body }) => body.includes('Forecast on Friday'))).toEqual([
    false,
    false,
    true,
    true,
    false,
    false,
  ]);
}, 120_000);

test('an alert names the place, the cause and one thing to do', async () => {
  api.feed.air = () => ({ grass: 260 });
  const [{ title, body, tap }] = centreOf(await notifiedPhone()).shown;
  expect(title).toBe('Berlin: grass pollen peaks at very high today');
  expect(tap.alerts[0].advice.trigger).toBe('grassPollen');
  expect(body).toContain(tap.alerts[0].advice.body);
});

test.each([
  [100, [], []],
  [101, ['05-11 11:00 pollution+aqi'], ['pollution', 'aqi']],
])(
  'with no pollen data and an AQI of %i, the notifications are %j and the rows %j',
  async (aqi, shown, rows) => {
    api.feed.air = () => ({ ...NO_POLLEN, aqi, pm25Index: aqi });
    const phone = await notifiedPhone();
    expect(deliveries(phone)).toEqual(shown);
    expect(listOf(phone).map(({ type }) => type)).toEqual(rows);
  },
);

test('turning a type off cancels its pending alerts, even offline', async () => {
  api.feed.air = () => ({ birch: 300 });
  const phone = await notifiedPhone();
  expect(centreOf(phone).pending).toHaveLength(4);
  phone.wire.cut();
  await changeAlertSettings(phone.account, [{ type: 'pollen', enabled: false, threshold: 3 }]);
  await expect.poll(() => centreOf(phone).pending).toEqual([]);
  expect(listOf(phone)).toHaveLength(1);
});

test('moving home replaces the coming alerts, and does not repeat today’s', async () => {
  api.feed.air = () => ({ birch: 300 });
  const phone = await notifiedPhone();
  await setHomeCity(phone.account, cityNamed('Leeds'), 'metro');
  await phone.settle();
  expect(deliveries(phone)).toEqual(['05-11 11:00 pollen']);
  expect(centreOf(phone).pending[0]).toMatchObject({
    title: expect.stringMatching(/^Leeds/),
    showAt: Date.parse('2027-05-12T07:00:00+01:00'),
  });
});

test('without the permission, alerts are listed in the app and nothing is scheduled', async () => {
  api.feed.air = () => ({ birch: 300 });
  const { phone } = await familyOnPhone(api);
  expect(listOf(phone)).toMatchObject([{ date: '2027-05-11', type: 'pollen', band: 4 }]);
  expect(centreOf(phone)).toMatchObject({ pending: [], shown: [] });
});
