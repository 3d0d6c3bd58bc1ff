import { FEED_PARTS, UNKNOWN_AIR } from '../air/readings';
import type { AirReadings, EnvSnapshot } from '../air/readings';
import { cellId, toCell, type Coordinates } from '../place/grid';
import { hourStart, isoAt } from '../time/instants';

export function snapshotHour(instant: string): string {
  return isoAt(hourStart(Date.parse(instant)));
}

/** A snapshot that knows its place and hour and nothing else yet. */
export function blankSnapshot(id: string, position: Coordinates, instant: string): EnvSnapshot {
  return {
    id,
    locationId: cellId(position),
    ...toCell(position),
    takenAt: snapshotHour(instant),
    ...UNKNOWN_AIR,
    tempC: null,
    humidity: null,
    pending: [...FEED_PARTS],
    credit: null,
  };
}

function airOf(source: AirReadings): AirReadings {
  const { pm25, pm10, ozone, no2, so2, co, aqi, subIndexes, pollen, mold, dander } = source;
  return { pm25, pm10, ozone, no2, so2, co, aqi, subIndexes, pollen, mold, dander };
}

/** Takes from `source` the parts that `snapshot` waits for. Null when it has none of them. */
export function fillSnapshot(snapshot: EnvSnapshot, source: EnvSnapshot): EnvSnapshot | null {
  const gained = snapshot.pending.filter((part) => !source.pending.includes(part));
  if (gained.length === 0) return null;
  return {
    ...snapshot,
    ...(gained.includes('air') && airOf(source)),
    ...(gained.includes('weather') && { tempC: source.tempC, humidity: source.humidity }),
    pending: snapshot.pending.filter((part) => !gained.includes(part)),
    credit: source.credit,
  };
}
