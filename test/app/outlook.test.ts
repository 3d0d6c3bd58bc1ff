import { ADVICE_LIBRARY } from '@catkin/api/advice/library';
import { adviceForDay } from '@catkin/core/advice/choice';
import { bestDayOutside, bestHoursOutside, daysStillAhead } from '@catkin/core/forecast/outdoors';
import { absenceOf, outlookAt, peakOfDay, withCachedParts } from '@catkin/core/forecast/outlook';
import { toCell } from '@catkin/core/place/grid';
import { HOUR_MS } from '@catkin/core/time/instants';
import { forecastText, todayText } from '@catkin/mobile/src/i18n/forecast';
import { describe, expect, test } from 'vitest';
import { NO_POLLEN } from '../doubles/fixed-feed';
import { apiForPhones } from '../support/family-on-phone';
import { cityNamed } from '../support/seed-account';

const api = apiForPhones();
const inBerlin = (at) => ({
  day: new Date(at + 2 * HOUR_MS).getUTCDate(),
  hour: new Date(at + 2 * HOUR_MS).getUTCHours(),
});

/** Berlin's outlook now, from feed values given by local day and hour. */
async function outlookWith(air, weather = () => ({})) {
  await api.forgetFeed();
  api.feed.air = (at) => air(inBerlin(at));
  api.feed.weather = (at) => weather(inBerlin(at));
  return outlookAt(await api.services.forecasts.at(toCell(cityNamed('Berlin'))), api.clock.now());
}

describe('the headline', () => {
  test.each([
    ['Grass pollen peaks at extreme today', () => ({ grass: 900, birch: 4 })],
    ['Birch pollen climbs to very high around 15:00', ({ hour }) => ({ birch: hour === 15 ? 286 : 60 })],
    ['Birch pollen peaked at high around 08:00', ({ hour }) => ({ birch: hour === 8 ? 90 : 2 })],
    [
      'Fine particles peak at a very unhealthy level today',
      () => ({ ...NO_POLLEN, aqi: 300, pm25Index: 300 }),
    ],
    [
      'Ozone climbs to a poor level around 17:00',
      ({ hour }) => (hour === 17 ? { aqi: 108, ozoneIndex: 108 } : {}),
    ],
    ['The air stays good all day', () => ({ grass: 0, birch: 0 })],
  ])('%s', async (headline, air) => {
    const { today, thisHour } = await outlookWith(air);
    expect(todayText.headline(peakOfDay(today, thisHour))).toBe(headline);
  });
});

describe('a cached forecast', () => {
  test('of Sydney from 14 June has one today, 15 June, at 22:30 UTC', async () => {
    api.clock.set('2027-06-14T10:00:00Z');
    const forecast = await api.services.forecasts.at(toCell(cityNamed('Sydney')));
    const { days, today, thisHour } = outlookAt(forecast, Date.parse('2027-06-14T22:30:00Z'));
    expect([forecast.days[0].date, days[0].date, today.date, thisHour.time]).toEqual([
      '2027-06-14',
      '2027-06-15',
      '2027-06-15',
      '08:00',
    ]);
  });

  test('lends a part that has since failed, until that part is 24 hours old', async () => {
    const cached = await outlookWith(() => ({}));
    api.clock.advance(20 * HOUR_MS);
    api.feed.down.air = true;
    const joined = withCachedParts(
      await outlookWith(
        () => ({}),
        () => ({ tempC: 25 }),
      ),
      cached,
    );
    expect(outlookAt(joined, api.clock.now())).toMatchObject({
      failed: [],
      fetchedAt: cached.fetchedAt,
      thisHour: { aqi: 39, tempC: 25 },
    });

    const later = outlookAt(joined, api.clock.now() + 4 * HOUR_MS);
    expect(later).toMatchObject({
      failed: ['air'],
      today: { pollenIndex: null },
      thisHour: { aqi: null, tempC: 25 },
    });
    expect(absenceOf(later, 'pollen')).toBe('down');
  });
});

describe('the best time outside', () => {
  const bestDayOf = ({ days, thisHour, today }) =>
    forecastText.bestDay(bestDayOutside(daysStillAhead(days, thisHour.at)), today.date);

  test('is a dry day if there is a choice, and never one whose pollen is unknown', async () => {
    const air = ({ day }) => ({ 12: { grass: 3 }, 13: { grass: 3 }, 15: NO_POLLEN })[day] ?? { birch: 300 };
    expect(bestDayOf(await outlookWith(air, ({ day }) => ({ weatherCode: day === 12 ? 61 : 1 })))).toEqual({
      title: 'Thursday is the best day to be outside',
      body: 'Pollen is low and the air is good.',
    });
  });

  test('sends nobody out into a thunderstorm', async () => {
    const outlook = await outlookWith(
      ({ day }) => (day === 12 ? { grass: 3 } : { birch: 300 }),
      () => ({ weatherCode: 95 }),
    );
    expect(bestDayOf(outlook)).toEqual({
      title: 'Wednesday has the easiest air',
      body: 'Pollen is low and the air is good. Expect thunderstorms, though.',
    });
  });

  test('is not called good when every day is hard', async () => {
    expect(bestDayOf(await outlookWith(({ day }) => ({ birch: day === 14 ? 90 : 600 }))).title).toBe(
      'Friday is the easiest of some hard days',
    );
  });

  test('is the longest stretch of the lightest daytime hours still to come', async () => {
    const { days, thisHour } = await outlookWith(({ hour }) => ({ birch: hour >= 9 && hour < 19 ? 300 : 4 }));
    expect(bestHoursOutside(days[1], thisHour.at)).toEqual({ kind: 'hours', from: '06:00', to: '09:00' });
    expect(bestHoursOutside(days[0], thisHour.at)).toEqual({ kind: 'hours', from: '19:00', to: '21:00' });
  });

  test('is none when only the night is clean, and unknown without data', async () => {
    const { days, thisHour } = await outlookWith(({ day, hour }) =>
      day === 15 ? null : { birch: hour >= 5 ? 300 : 0 },
    );
    expect([days[1], days[4]].map((day) => bestHoursOutside(day, thisHour.at).kind)).toEqual([
      'none',
      'unknown',
    ]);
  });
});

describe('the daily advice', () => {
  const ANYONE = { hasAsthma: false, verdict: null };
  const adviceOver = ({ days }, reader = ANYONE) =>
    days.map((day) => adviceForDay(ADVICE_LIBRARY, day, reader));

  test.each([
    ['weedPollen', { ragweed: 80 }, {}],
    ['mold', { mold: 20_000 }, {}],
    ['dander', { dander: 4 }, {}],
    ['ozone', { aqi: 120, ozoneIndex: 120 }, {}],
    ['thunderstorm', { grass: 80 }, { weatherCode: 95 }],
    ['coldDryAir', {}, { tempC: -4 }],
    ['goodDay', { grass: 2 }, {}],
  ])('is on %s for air %j and weather %j', async (trigger, air, weather) => {
    expect(
      adviceOver(
        await outlookWith(
          () => air,
          () => weather,
        ),
      )[0].trigger,
    ).toBe(trigger);
  });

  test('changes from day to day, and speaks of asthma only to those who have it', async () => {
    const outlook = await outlookWith(() => ({ ...NO_POLLEN, aqi: 120, pm25Index: 120 }));
    const ids = adviceOver(outlook).map(({ id }) => id);
    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
    expect(adviceOver(outlook).some(({ forAsthma }) => forAsthma)).toBe(false);
    expect(adviceOver(outlook, { ...ANYONE, hasAsthma: true }).some(({ forAsthma }) => forAsthma)).toBe(true);
  });

  test('prefers the person’s own trigger, unless the air is unhealthy for everyone', async () => {
    const outlook = await outlookWith(({ day }) => ({
      grass: 300,
      birch: 40,
      ...(day === 12 && { aqi: 220, pm25Index: 220 }),
    }));
    const [today, tomorrow] = adviceOver(outlook, {
      ...ANYONE,
      verdict: { factor: 'birch', direction: 'high', level: 30 },
    });
    expect([today.trigger, tomorrow.trigger]).toEqual(['treePollen', 'pm25']);
  });

  test('never calls a day good that nothing is known of', async () => {
    api.feed.down.air = true;
    expect(adviceOver(await outlookWith(() => ({})))[0]).toBeUndefined();
  });
});
