import { cellId, type Coordinates } from '@catkin/core/place/grid';
import { MINUTE_MS } from '@catkin/core/time/instants';
import { localDateAt, type Clock } from '@catkin/core/time/local-time';
import { tzOffset } from '@date-fns/tz';
import lookUpZone from '@photostructure/tz-lookup';
import { LRUCache } from 'lru-cache';
import { METRO_AREAS } from './city-list';

// Rounding can move a border city into its neighbour's zone.
const METRO_ZONES = new Map(METRO_AREAS.map((city) => [cellId(city), city.timezone]));

// Intl is slow, and every cell of a zone asks for the same hours.
const offsets = new LRUCache<string, number, { timezone: string; ms: number }>({
  max: 100_000,
  memoMethod: (_key, _stale, { context }) => tzOffset(context.timezone, new Date(context.ms)),
});

export function zoneAt(cell: Coordinates): { timezone: string; offsetAt: Clock['offsetAt'] } {
  const timezone = METRO_ZONES.get(cellId(cell)) ?? lookUpZone(cell.lat, cell.lon);
  return { timezone, offsetAt: (ms) => offsets.memo(`${timezone}@${ms}`, { context: { timezone, ms } }) };
}

/** The place's own date. Clocks change only on a quarter of an hour, so one offset serves for all of it. */
export function todayAt(cell: Coordinates, now: number): string {
  return localDateAt(now, zoneAt(cell).offsetAt(now - (now % (15 * MINUTE_MS))));
}
