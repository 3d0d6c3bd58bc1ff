import { sum } from 'simple-statistics';
import { NOISES, whitenerFor, type Noise } from './noise';
import type { Observation } from './outcomes';

/** What a full dose adds, in standard deviations of the noise; all equally likely. */
const EFFECT_SIZES = [1.5, 2.5, 4];
const MIN_DEGREES_OF_FREEDOM = 3;
/** A sum of squares under this is rounding error. */
const NEGLIGIBLE = 1e-9;

/** A value for each day of the window. */
export type Series = readonly number[];

/** The Bayes factor of "this dose raises the outcome" against "it does nothing". */
export type DoseTest = (dose: Series) => number;

function dot(a: Float64Array, b: Float64Array): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += (a[index] ?? 0) * (b[index] ?? 0);
  return total;
}

/** What is left of a vector at right angles to orthonormal axes. */
function residualOf(vector: Float64Array, axes: readonly Float64Array[]): Float64Array {
  return axes.reduce((rest, axis) => {
    const along = dot(rest, axis);
    return rest.map((value, index) => value - along * (axis[index] ?? 0));
  }, vector);
}

/** Gram–Schmidt, passing over a column that adds nothing. */
function orthonormalise(columns: readonly Float64Array[]): { axes: Float64Array[]; logVolume: number } {
  const axes: Float64Array[] = [];
  let logVolume = 0;
  for (const column of columns) {
    const rest = residualOf(column, axes);
    const length = Math.sqrt(dot(rest, rest));
    if (length ** 2 < NEGLIGIBLE) continue;
    axes.push(rest.map((value) => value / length));
    logVolume += Math.log(length);
  }
  return { axes, logVolume };
}

/**
 * The log likelihood ratio, for each degree of freedom, of a given signal-to-noise ratio against none,
 * with the scale of the noise fitted under each.
 */
function logLikelihoodRatio(signal: number, correlation: number): number {
  const agreement = signal * correlation;
  const noiseRatio = (agreement + Math.sqrt(agreement * agreement + 4)) / 2;
  return Math.log(noiseRatio) + (noiseRatio * agreement - signal * signal) / 2;
}

/** Generalised least squares on the controls alone, with its restricted likelihood. */
function fitUnder(
  noise: Noise,
  observations: readonly Observation[],
  controls: readonly Series[],
  trust: number,
) {
  const { whiten, logDeterminant } = whitenerFor(observations, noise);
  const { axes, logVolume } = orthonormalise(controls.map((control) => whiten(control)));
  const outcome: number[] = [];
  for (const { day, value } of observations) outcome[day] = value;
  const unexplained = residualOf(whiten(outcome), axes);
  const outcomeSquares = dot(unexplained, unexplained);
  const freedom = observations.length - axes.length;
  if (freedom < MIN_DEGREES_OF_FREEDOM || outcomeSquares < NEGLIGIBLE) return null;

  const whitened = new Float64Array(observations.length);
  const test: DoseTest = (dose) => {
    whiten(dose, whitened);
    const doseSquares = axes.reduce((rest, axis) => rest - dot(whitened, axis) ** 2, dot(whitened, whitened));
    if (doseSquares < NEGLIGIBLE) return 1;
    const correlation = dot(whitened, unexplained) / Math.sqrt(doseSquares * outcomeSquares);
    const spread = Math.sqrt(doseSquares / freedom);
    let total = 0;
    for (const size of EFFECT_SIZES)
      total += Math.exp(trust * freedom * logLikelihoodRatio(size * spread, correlation));
    return total / EFFECT_SIZES.length;
  };
  return { test, logLikelihood: -(logDeterminant + freedom * Math.log(outcomeSquares)) / 2 - logVolume };
}

/**
 * Averages over the kinds of noise, by how well each fits. Likelihood ratios are raised to the power of `trust`.
 * Null if the controls leave nothing to explain.
 */
export function doseTestFor(
  observations: readonly Observation[],
  controls: readonly Series[],
  trust: number = 1,
): DoseTest | null {
  const fits = NOISES.flatMap((noise) => fitUnder(noise, observations, controls, trust) ?? []);
  if (fits.length === 0) return null;
  const best = Math.max(...fits.map(({ logLikelihood }) => logLikelihood));
  const weighed = fits.map(({ test, logLikelihood }) => ({ test, weight: Math.exp(logLikelihood - best) }));
  const allWeight = sum(weighed.map(({ weight }) => weight));
  return (dose) => weighed.reduce((total, { test, weight }) => total + weight * test(dose), 0) / allWeight;
}
