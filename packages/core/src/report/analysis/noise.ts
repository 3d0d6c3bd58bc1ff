import { sum } from 'simple-statistics';
import type { Observation } from './outcomes';

/** What moves symptoms apart from the air: spells that carry on, as an AR(1) process, plus each day's own luck. */
export interface Noise {
  /** The correlation of a spell with itself a day later. */
  persistence: number;
  /** The spells' share of the variance. */
  share: number;
}

export const NOISES: readonly Noise[] = [
  // Runs of two or three bad days.
  { persistence: 0.6, share: 0.4 },
  // A cold, something indoors, or a changing will to log.
  { persistence: 0.9, share: 0.7 },
];

export interface Whitener {
  /** Turns a series over the window into the observed days' standardised surprises, which are independent. */
  whiten(byDay: readonly number[]): number[];
  /** Of the observations' covariance matrix. */
  logDeterminant: number;
}

/** A Kalman filter's steps, which depend on when the observations were made and not on their values. */
function filterSteps(observations: readonly Observation[], { persistence, share }: Noise) {
  let uncertainty = share;
  return observations.map(({ day, doubt }, index) => {
    const variance = uncertainty + 1 - share + doubt;
    const gain = uncertainty / variance;
    const decay = persistence ** ((observations[index + 1]?.day ?? day) - day);
    uncertainty = decay ** 2 * uncertainty * (1 - gain) + (1 - decay ** 2) * share;
    return { index, day, gain, decay, scale: 1 / Math.sqrt(variance) };
  });
}

export function whitenerFor(observations: readonly Observation[], noise: Noise): Whitener {
  const steps = filterSteps(observations, noise);
  const scales = steps.map(({ scale }) => scale);
  return {
    whiten(byDay) {
      // Overwriting a copy is quicker than growing an array, and this is the innermost loop.
      const surprises = scales.slice();
      let expected = 0;
      for (const { index, day, gain, decay, scale } of steps) {
        const surprise = (byDay[day] ?? 0) - expected;
        expected = decay * (expected + gain * surprise);
        surprises[index] = surprise * scale;
      }
      return surprises;
    },
    logDeterminant: -2 * sum(scales.map(Math.log)),
  };
}
