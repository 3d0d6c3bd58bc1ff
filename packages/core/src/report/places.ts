import { isSamePlace, kmApart } from '../place/distance';
import type { Coordinates } from '../place/grid';
import type { Place } from '../place/location';

/** The cells within 25 km of one another that a diary was kept in, named after the most used. */
export interface Area {
  centre: Place;
  cells: Coordinates[];
}

const isSameCell = (a: Coordinates, b: Coordinates): boolean => a.lat === b.lat && a.lon === b.lon;

/** Most used first. They depend on the diary alone, so moving home changes no score. */
export function areasOf(entries: readonly { place: Place }[]): Area[] {
  const uses: { place: Place; count: number }[] = [];
  for (const { place } of entries) {
    const use = uses.find((seen) => isSameCell(seen.place, place));
    if (use) use.count += 1;
    else uses.push({ place, count: 1 });
  }
  uses.sort((a, b) => b.count - a.count || a.place.lat - b.place.lat || a.place.lon - b.place.lon);

  const areas: Area[] = [];
  for (const { place } of uses) {
    const area = areas.find(({ centre }) => isSamePlace(centre, place));
    if (area) area.cells.push(place);
    else areas.push({ centre: place, cells: [place] });
  }
  return areas;
}

export function areaIndexOf(areas: readonly Area[], place: Coordinates): number {
  return areas.findIndex(({ cells }) => cells.some((cell) => isSameCell(cell, place)));
}

/** An edit can move an area's centre by a cell, and offline the neighbour's history has to do. */
export function closestTo<Item extends Coordinates>(
  centre: Coordinates,
  items: readonly Item[],
): Item | undefined {
  return items
    .filter((item) => isSamePlace(centre, item))
    .sort((a, b) => kmApart(centre, a) - kmApart(centre, b))[0];
}
