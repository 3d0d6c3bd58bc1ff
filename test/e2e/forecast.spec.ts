import { NO_POLLEN } from '../doubles/fixed-feed';
import { cityNamed } from '../support/seed-account';
import { expect, test } from './support/fixtures';

const reading = (phone, name) => phone.app.getByRole('group', { name, exact: true });
const dayRows = (phone) => phone.button('Pollution');

test('acceptance 7: a city without a pollen feed says "Not available here" for pollen and mold', async ({
  phone,
  stack,
}) => {
  stack.feed.air = (_, { lon }) => (lon < 0 ? { ...NO_POLLEN, aqi: 72, pm25Index: 72 } : {});
  await phone.signInWith();
  await phone.tab('Cities');
  await phone.field('Search cities').fill('new york');
  await phone.press('New York', 'Set as my location');
  await phone.tab('Today');
  await expect(reading(phone, 'Pollen now: Not available here')).toBeVisible();
  await expect(reading(phone, 'Pollution now: 2 of 5 · Moderate')).toBeVisible();
  await expect(reading(phone, 'Fine particles, 2 · Moderate, AQI 72')).toBeVisible();

  await phone.tab('Forecast');
  await dayRows(phone).first().click();
  for (const name of ['Grass', 'Birch', 'Alder', 'Ragweed', 'Mugwort', 'Olive', 'Mold', 'Pet dander']) {
    await expect(phone.button(name)).toHaveText(`${name}Not available here`);
  }
});

test('no pollen at all is "None", which is not the same as no data', async ({ phone, stack }) => {
  stack.feed.air = () => ({ grass: 0, birch: 0 });
  await phone.signInWith();
  await expect(reading(phone, 'Pollen now: 0 of 5 · None')).toBeVisible();
  await expect(phone.text('There is no pollen today.')).toBeVisible();
});

test('in very unhealthy air with no pollen feed, Today is about the air and nothing is good', async ({
  phone,
  stack,
}) => {
  stack.feed.air = () => ({ ...NO_POLLEN, pm25: 250, aqi: 349, pm25Index: 349 });
  await phone.signInWith({ people: [{ name: 'Sam', hasAsthma: true }] });
  await expect(phone.heading('Fine particles peak at a very unhealthy level today')).toBeVisible();
  await expect(phone.text('Based on US EPA guidance')).toBeVisible();
  expect(await phone.app.ariaSnapshot()).not.toMatch(/good/i);
});

for (const [aqi, band, word] of [
  [100, 2, 'Moderate'],
  [101, 3, 'Poor'],
]) {
  test(`an AQI of ${aqi} is band ${band} on every screen`, async ({ phone, stack }) => {
    stack.feed.air = () => ({ aqi, pm25Index: aqi });
    await phone.signInWith({ logs: [{ at: '2027-05-11T08:00:00Z' }] });
    await expect(reading(phone, `Pollution now: ${band} of 5 · ${word}`)).toBeVisible();
    for (const tab of ['Forecast', 'History']) {
      await phone.tab(tab);
      await phone.button(`Pollution ${band} · ${word}`).first().click();
      await expect(phone.button('Fine particles')).toContainText(`${band} · ${word}`);
      await phone.press('Back');
    }
  });
}

test('an AQI from the past day and this hour’s clean air are both shown, and labelled', async ({
  phone,
  stack,
}) => {
  stack.feed.air = () => ({ pm25: 5, aqi: 160, pm25Index: 160 });
  await phone.signInWith();
  await expect(reading(phone, 'Pollution now: 4 of 5 · Unhealthy')).toContainText('4of 5 · Unhealthy');
  await expect(reading(phone, 'Pollen now: 2 of 5 · Moderate')).toContainText('2of 5 · Moderate');
  await expect(phone.text('AQI 160, from the past 24 h · Fine particles 5 µg/m³ this hour')).toBeVisible();
});

test('a day’s detail ranks its factors, explains them, and warns of ragweed at a middling band', async ({
  phone,
  stack,
}) => {
  stack.feed.air = () => ({ ragweed: 45, olive: 60 });
  await phone.signInWith();
  await phone.tab('Forecast');
  await dayRows(phone).nth(1).click();
  await expect(phone.heading('Wednesday 12 May')).toBeVisible();
  await expect(phone.button(/^(Olive|Ragweed)/)).toHaveText([
    'Olive603 · High',
    'Ragweed452 · ModerateThis much ragweed pollen affects people who are allergic to it.',
  ]);
  await expect(phone.text('No good hours outside')).toBeVisible();
  await phone.press('Ozone');
  await expect(phone.button('Ozone')).toContainText('forms in sunlight');
  await phone.app.getByRole('radio', { name: 'Pollution' }).click();
  await expect(phone.app.getByRole('img', { name: 'Pollution: from 00:00, 1 · Good' })).toBeVisible();
});

test('a fifth day whose pollen ends at 02:00 has no pollen forecast yet', async ({ phone, stack }) => {
  stack.feed.air = (at) => (at > Date.parse('2027-05-15T02:00:00+02:00') ? NO_POLLEN : {});
  await phone.signInWith();
  await phone.tab('Forecast');
  await expect(dayRows(phone)).toHaveText([
    /^Today.*Pollen 2/,
    /^Wed 12/,
    /^Thu 13/,
    /^Fri 14/,
    /^Sat 15.*19°.*Pollen: No forecast yet/,
  ]);
});

for (const down of ['feed', 'server']) {
  test(`with the ${down} down, the cache shows with its age for 24 hours and no longer`, async ({
    newPhone,
    stack,
  }) => {
    stack.clock.set('2027-05-10T08:00:00+02:00');
    await stack.services.forecasts.at({ lat: 52.5, lon: 13.4 });
    const phone = await newPhone();
    await phone.signInWith();
    await expect(phone.text('As of 08:00')).toBeVisible();
    await phone.cached('pollenIndex');
    const setDown = (isDown) => (down === 'feed' ? stack.feed.setDown(isDown) : phone.cutOffServer(isDown));

    await setDown(true);
    await phone.setTime('2027-05-10T20:00:00+02:00');
    for (let start = 0; start < 3; start++) {
      await phone.restart();
      await expect(phone.text(down === 'feed' ? 'As of 08:00' : 'Offline · As of 08:00')).toBeVisible();
      await expect(reading(phone, 'Pollen now: 2 of 5 · Moderate')).toBeVisible();
    }
    await phone.setTime('2027-05-11T08:01:00+02:00');
    await phone.restart();
    await expect(phone.heading('Data unavailable, retry')).toBeVisible();
    await phone.press('Try again');
    await setDown(false);
    await phone.resume();
    await expect(phone.text('As of 08:01')).toBeVisible();
  });
}

test('weather that is down does not blank the air', async ({ phone, stack }) => {
  stack.feed.down.weather = true;
  await phone.signInWith();
  await expect(reading(phone, 'Pollen now: 2 of 5 · Moderate')).toBeVisible();
  await expect(phone.text('Weather: data unavailable, retry')).toBeVisible();
  stack.feed.down.weather = false;
  await phone.press('Try again');
  await expect(phone.text('19 °C')).toBeVisible();
});

test('a phone in Los Angeles shows Sydney’s own today, from yesterday’s cache', async ({
  newPhone,
  stack,
}) => {
  stack.clock.set('2027-06-14T10:00:00Z');
  const phone = await newPhone({ timezoneId: 'America/Los_Angeles' });
  await phone.signInWith({ home: cityNamed('Sydney') });
  await expect(phone.text('As of')).toBeVisible();
  await phone.cutOffServer();
  await phone.setTime('2027-06-14T22:30:00Z');
  await phone.resume();
  await expect(phone.button('Sydney · Tue 15 Jun')).toBeVisible();
  await phone.tab('Forecast');
  await expect(dayRows(phone)).toHaveText([/^Today/, /^Wed 16/, /^Thu 17/, /^Fri 18/]);
});
