export interface Coordinates {
  lat: number;
  lon: number;
}

const CELLS_PER_DEGREE = 10;

// Adding zero turns -0 into 0, so that a cell on the equator or the meridian has one spelling.
const snap = (degrees: number): number => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE + 0;

/** Rounds to the feed's finest grid, 0.1°. Nothing finer is stored or leaves the phone. */
export function toCell({ lat, lon }: Coordinates): Coordinates {
  return { lat: snap(lat), lon: snap(lon) };
}

/** Names the grid cell that holds a position, such as "52.5,13.4". */
export function cellId(position: Coordinates): string {
  const { lat, lon } = toCell(position);
  return `${lat.toFixed(1)},${lon.toFixed(1)}`;
}
