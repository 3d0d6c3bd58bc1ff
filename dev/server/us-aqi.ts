import type { Pollutant } from '@catkin/core/air/factors';

const INDEX_STEPS = [0, 50, 100, 150, 200, 300, 500];

/** The US EPA's 2024 table: the concentration at each step, in the EPA's unit, and the hours that it is averaged over. */
const SCALES: Record<Pollutant, { steps: number[]; microgramsPerUnit: number; hours: number }> = {
  pm25: { steps: [0, 9, 35.4, 55.4, 125.4, 225.4, 325.4], microgramsPerUnit: 1, hours: 24 },
  pm10: { steps: [0, 54, 154, 254, 354, 424, 604], microgramsPerUnit: 1, hours: 24 },
  ozone: { steps: [0, 54, 70, 85, 105, 200, 604], microgramsPerUnit: 1.96, hours: 8 },
  no2: { steps: [0, 53, 100, 360, 649, 1249, 2049], microgramsPerUnit: 1.88, hours: 1 },
  so2: { steps: [0, 35, 75, 185, 304, 604, 1004], microgramsPerUnit: 2.62, hours: 1 },
  co: { steps: [0, 4.4, 9.4, 12.4, 15.4, 30.4, 50.4], microgramsPerUnit: 1150, hours: 8 },
};

export const LONGEST_AVERAGE_HOURS = 24;

/** A pollutant's sub-index from its latest hourly concentrations, oldest first. */
export function subIndexOf(pollutant: Pollutant, latest: readonly number[]): number {
  const { steps, microgramsPerUnit, hours } = SCALES[pollutant];
  const level = latest.slice(-hours).reduce((sum, value) => sum + value, 0) / hours / microgramsPerUnit;
  const row = Math.min(
    steps.findLastIndex((step) => step <= level),
    steps.length - 2,
  );
  const [from = 0, to = 1] = steps.slice(row);
  const [low = 0, high = 1] = INDEX_STEPS.slice(row);
  return Math.round(low + ((high - low) * (level - from)) / (to - from));
}
