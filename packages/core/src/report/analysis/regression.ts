import { sum } from 'simple-statistics';
import { alsoControlling, fitUnder, NEGLIGIBLE, type Fit, type Series } from './least-squares';
import { NOISES } from './noise';
import type { Observation } from './outcomes';

/** What a full dose adds, in standard deviations of the noise; all equally likely. */
const EFFECT_SIZES = [1.5, 2.5, 4];
const MIN_DEGREES_OF_FREEDOM = 3;

/** The Bayes factor of "this dose raises the outcome" against "it does nothing". */
export type DoseTest = (dose: Series) => number;

/** The test of a dose beside the given ones. Null if they and the controls leave nothing to explain. */
export type Regression = (given: readonly Series[]) => DoseTest | null;

/**
 * The log likelihood ratio, for each degree of freedom, of a given signal-to-noise ratio against none,
 * with the scale of the noise fitted under each.
 */
function logLikelihoodRatio(signal: number, correlation: number): number {
  const agreement = signal * correlation;
  const noiseRatio = (agreement + Math.sqrt(agreement * agreement + 4)) / 2;
  return Math.log(noiseRatio) + (noiseRatio * agreement - signal * signal) / 2;
}

function bayesFactorIn({ freedom, outcomeSquares, measure }: Fit, dose: Series, trust: number): number {
  const { squares, product } = measure(dose);
  if (squares < NEGLIGIBLE) return 1;
  const correlation = product / Math.sqrt(squares * outcomeSquares);
  const spread = Math.sqrt(squares / freedom);
  let total = 0;
  for (const size of EFFECT_SIZES) {
    total += Math.exp(trust * freedom * logLikelihoodRatio(size * spread, correlation));
  }
  return total / EFFECT_SIZES.length;
}

/** Averages over the kinds of noise, by their restricted likelihood. */
function testAcross(allFits: readonly Fit[], trust: number): DoseTest | null {
  const fits = allFits.filter(
    (fit) => fit.freedom >= MIN_DEGREES_OF_FREEDOM && fit.outcomeSquares >= NEGLIGIBLE,
  );
  if (fits.length === 0) return null;
  const logLikelihoodOf = (fit: Fit): number =>
    fit.logScale - (fit.freedom * Math.log(fit.outcomeSquares)) / 2;
  const best = Math.max(...fits.map(logLikelihoodOf));
  const weighed = fits.map((fit) => ({ fit, weight: Math.exp(logLikelihoodOf(fit) - best) }));
  const allWeight = sum(weighed.map(({ weight }) => weight));
  return (dose) =>
    weighed.reduce((total, { fit, weight }) => total + weight * bayesFactorIn(fit, dose, trust), 0) /
    allWeight;
}

/** Likelihood ratios are raised to the power of `trust`. */
export function regressionOf(
  observations: readonly Observation[],
  controls: readonly Series[],
  trust: number = 1,
): Regression {
  const fits = NOISES.map((noise) => fitUnder(noise, observations, controls));
  return (given) =>
    testAcross(
      fits.map((fit) => given.reduce(alsoControlling, fit)),
      trust,
    );
}
