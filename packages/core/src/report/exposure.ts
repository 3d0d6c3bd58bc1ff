import { mean } from 'simple-statistics';
import { POLLUTANTS, type Levels, type Pollutant } from '../air/factors';
import type { EnvSnapshot } from '../air/readings';

const TOP_POLLUTANTS = 3;

export interface Exposure {
  factor: Pollutant;
  /** The mean US AQI sub-index when logging; null if the provider gave none. */
  subIndex: number | null;
  /** The mean concentration when logging. */
  personal: number;
  /** The area's mean at the same hours of the day, across the window; null while its history is missing. */
  area: number | null;
}

export interface ExposedLog {
  snapshot: EnvSnapshot;
  /** Its area's means by UTC hour of the day. */
  areaByHour: readonly Levels<Pollutant>[] | undefined;
}

function meanOfKnown(values: readonly (number | null | undefined)[]): number | null {
  const known = values.filter((value) => typeof value === 'number');
  return known.length > 0 ? mean(known) : null;
}

/** The main pollutants that a person was exposed to, worst first by sub-index. */
export function exposureOf(logs: readonly ExposedLog[]): Exposure[] {
  const moments = logs.map(({ snapshot, areaByHour }) => ({
    snapshot,
    usual: areaByHour?.[new Date(snapshot.takenAt).getUTCHours()],
  }));
  return POLLUTANTS.flatMap((factor) => {
    const measured = moments.filter(({ snapshot }) => snapshot[factor] !== null);
    const personal = meanOfKnown(measured.map(({ snapshot }) => snapshot[factor]));
    if (personal === null) return [];
    const subIndex = meanOfKnown(measured.map(({ snapshot }) => snapshot.subIndexes[factor]));
    const isComparable = measured.every(({ usual }) => usual);
    const area = isComparable ? meanOfKnown(measured.map(({ usual }) => usual?.[factor])) : null;
    return [{ factor, subIndex, personal, area }];
  })
    .sort((a, b) => (b.subIndex ?? -1) - (a.subIndex ?? -1))
    .slice(0, TOP_POLLUTANTS);
}
