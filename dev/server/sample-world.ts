import type { DateSpan, EnvironmentProvider } from '@catkin/api/adapters/environment-provider';
import { isPollen, POLLENS, POLLUTANTS, type Factor, type Pollen } from '@catkin/core/air/factors';
import type { FeedPart } from '@catkin/core/air/readings';
import type { FeedHour } from '@catkin/core/feed/feed-hour';
import { isSamePlace } from '@catkin/core/place/distance';
import type { Coordinates } from '@catkin/core/place/grid';
import { DAY_MS, HOUR_MS } from '@catkin/core/time/instants';
import { chance, drift } from './noise';
import { LONGEST_AVERAGE_HOURS, subIndexOf } from './us-aqi';

const PEAK_GRAINS: Record<Pollen, number> = {
  birch: 760,
  grass: 90,
  alder: 16,
  ragweed: 3,
  mugwort: 2,
  olive: 0,
};
const SOUTHERN_OLIVE_GRAINS = 300;
const GRAINS_IN_BAND = [0, 5, 30, 120, 320, 700];
const PM25_IN_BAND = [3, 5, 20, 45, 90, 180];
/** Like the real feed's, the pollen forecast ends before the fifth day does. */
const POLLEN_HORIZON_MS = 4 * DAY_MS;
/** London, Vienna and St. Louis. */
const WITH_MOLD_AND_DANDER = [
  { lat: 51.5, lon: -0.1 },
  { lat: 48.2, lon: 16.4 },
  { lat: 38.6, lon: -90.2 },
];

const isInEurope = ({ lat, lon }: Coordinates): boolean => lat >= 34 && lat <= 72 && lon >= -25 && lon <= 45;
const isInSmogBelt = ({ lat, lon }: Coordinates): boolean =>
  lat >= 18 && lat <= 42 && lon >= 65 && lon <= 122;

type Values = Partial<Record<Factor | 'weatherCode', number>>;

function toTenths(at: number, values: Values): FeedHour {
  return {
    at,
    ...Object.fromEntries(Object.entries(values).map(([name, value]) => [name, Math.round(value * 10) / 10])),
  };
}

/** A place's weather and air as functions of time. Cells within the same degree share their spells. */
function climateAt(cell: Coordinates): Record<FeedPart, (at: number) => Values> {
  const region = `${Math.floor(cell.lat)},${Math.floor(cell.lon)}`;
  const curves = new Map<string, (position: number) => number>();
  const spell = (name: string, at: number, days: number): number => {
    const curve = curves.get(name) ?? drift(region, name);
    curves.set(name, curve);
    return curve(at / DAY_MS / days);
  };
  /** 1 in mid-afternoon by the sun, 0 before dawn. */
  const warmth = (at: number): number =>
    (1 + Math.cos(((at / HOUR_MS + cell.lon / 15 - 14) * Math.PI) / 12)) / 2;
  const smog = (isInSmogBelt(cell) ? 6 : 1) * (0.7 + 0.8 * chance(region));
  const hasSpores = WITH_MOLD_AND_DANDER.some((city) => isSamePlace(city, cell));

  return {
    weather(at) {
      const cloud = spell('cloud', at, 1.5);
      return {
        tempC:
          31 - 0.42 * Math.abs(cell.lat) + 9 * (spell('heat', at, 3) - 0.5) + (11 - 5 * cloud) * warmth(at),
        humidity: Math.round(62 + 34 * cloud - 28 * warmth(at)),
        weatherCode: [0, 0, 0, 1, 2, 2, 3, 3, 61, 80, 95][Math.floor(cloud * 10.2)],
      };
    },
    air(at) {
      const haze = spell('haze', at, 1.4);
      const sun = warmth(at);
      const peakOf = (species: Pollen): number =>
        species === 'olive' && cell.lat < 44 ? SOUTHERN_OLIVE_GRAINS : PEAK_GRAINS[species];
      const pollen = POLLENS.map((species) => [
        species,
        peakOf(species) * spell(species, at, 1.7) ** 3 * (0.04 + 0.96 * sun ** 3),
      ]);
      return {
        ...(isInEurope(cell) && Object.fromEntries(pollen)),
        ...(hasSpores && {
          mold: Math.round(400 + 22_000 * spell('mold', at, 3) ** 2),
          dander: Math.round(3.4 * spell('dander', at, 5)),
        }),
        pm25: smog * (2.5 + 32 * haze ** 2.5) * (1.15 - 0.3 * sun),
        pm10: smog * (6 + 34 * haze ** 2.5 + 26 * spell('dust', at, 1.3)),
        ozone: (30 + 85 * sun) * (0.55 + 0.75 * spell('ozone', at, 2)),
        no2: (8 + 34 * spell('traffic', at, 1.2)) * (1.3 - 0.6 * sun),
        so2: smog * (1 + 4 * spell('industry', at, 1.4)),
        co: smog * (130 + 160 * spell('fires', at, 1.6)),
      };
    },
  };
}

/** A plausible, repeatable world for any place and hour. It is always pollen season, in Europe. */
export class SampleWorld implements EnvironmentProvider {
  readonly credit = 'Sample data';
  down: Record<FeedPart, boolean> = { air: false, weather: false };
  /** Bands to hold everywhere, over the last two days and the forecast. */
  forced: { pollen?: number; pollution?: number } = {};

  constructor(private readonly now: () => number) {}

  async hours(part: FeedPart, cell: Coordinates, { first, last }: DateSpan): Promise<FeedHour[]> {
    if (this.down[part]) throw new Error(`The sample ${part} feed is switched off.`);
    const valuesAt = climateAt(cell)[part];
    const hours: FeedHour[] = [];
    for (
      let at = Date.parse(first) - LONGEST_AVERAGE_HOURS * HOUR_MS;
      at < Date.parse(last) + DAY_MS;
      at += HOUR_MS
    ) {
      hours.push(toTenths(at, part === 'air' ? this.adjusted(at, valuesAt(at)) : valuesAt(at)));
    }
    return hours.slice(LONGEST_AVERAGE_HOURS).map((hour, index) => {
      if (part === 'weather') return hour;
      const latest = hours.slice(index + 1, index + 1 + LONGEST_AVERAGE_HOURS);
      const indexes = POLLUTANTS.map(
        (name) =>
          [
            `${name}Index`,
            subIndexOf(
              name,
              latest.map((each) => each[name] ?? 0),
            ),
          ] as const,
      );
      return { ...hour, ...Object.fromEntries(indexes), aqi: Math.max(...indexes.map(([, value]) => value)) };
    });
  }

  private adjusted(at: number, natural: Values): Values {
    const today = this.now() - (this.now() % DAY_MS);
    const { pollen, pollution } = at >= today - 2 * DAY_MS ? this.forced : {};
    const values = { ...natural };
    if (pollution !== undefined) {
      const level = PM25_IN_BAND[pollution] ?? 0;
      Object.assign(values, { pm25: level, pm10: 1.5 * level, ozone: 40 });
    }
    if (pollen !== undefined && 'birch' in values) {
      for (const species of POLLENS)
        values[species] = (GRAINS_IN_BAND[pollen] ?? 0) * (PEAK_GRAINS[species] / PEAK_GRAINS.birch);
    }
    const hasPollen = at <= today + POLLEN_HORIZON_MS;
    return Object.fromEntries(Object.entries(values).filter(([name]) => hasPollen || !isPollen(name)));
  }
}
