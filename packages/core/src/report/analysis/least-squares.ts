import { whitenerFor, type Noise } from './noise';
import type { Observation } from './outcomes';

/** A sum of squares under this is rounding error. */
export const NEGLIGIBLE = 1e-9;

/** A value for each day of the window. */
export type Series = readonly number[];

function dot(a: readonly number[], b: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += (a[index] ?? 0) * (b[index] ?? 0);
  return total;
}

/** What is left of a vector at right angles to orthonormal axes. */
function residualOf(vector: number[], axes: readonly number[][]): number[] {
  return axes.reduce((rest, axis) => {
    const along = dot(rest, axis);
    return rest.map((value, index) => value - along * (axis[index] ?? 0));
  }, vector);
}

/** Gram–Schmidt, passing over a column that adds nothing. */
function orthonormalise(columns: readonly number[][]): { axes: number[][]; logVolume: number } {
  const axes: number[][] = [];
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

/** A whitened dose, with its sum of squares and its product with the outcome once the controls are taken out. */
interface Measured {
  whitened: number[];
  squares: number;
  product: number;
}

/** Generalised least squares on the controls alone. */
export interface Fit {
  axes: number[][];
  freedom: number;
  outcomeSquares: number;
  /** The restricted likelihood's terms that do not depend on the outcome. */
  logScale: number;
  measure(dose: Series): Measured;
}

export function fitUnder(
  noise: Noise,
  observations: readonly Observation[],
  controls: readonly Series[],
): Fit {
  const { whiten, logDeterminant } = whitenerFor(observations, noise);
  const { axes, logVolume } = orthonormalise(controls.map(whiten));
  const outcome: number[] = [];
  for (const { day, value } of observations) outcome[day] = value;
  const unexplained = residualOf(whiten(outcome), axes);
  const measured = new Map<Series, Measured>();
  function measureAfresh(dose: Series): Measured {
    const whitened = whiten(dose);
    const squares = axes.reduce((rest, axis) => rest - dot(whitened, axis) ** 2, dot(whitened, whitened));
    const fresh = { whitened, squares, product: dot(whitened, unexplained) };
    measured.set(dose, fresh);
    return fresh;
  }
  return {
    axes,
    freedom: observations.length - axes.length,
    outcomeSquares: dot(unexplained, unexplained),
    logScale: -logDeterminant / 2 - logVolume,
    measure: (dose) => measured.get(dose) ?? measureAfresh(dose),
  };
}

/** The same fit with a dose as one more control, reusing what it has measured. */
export function alsoControlling(fit: Fit, control: Series): Fit {
  const { whitened, squares, product } = fit.measure(control);
  if (squares < NEGLIGIBLE) return fit;
  const length = Math.sqrt(squares);
  const axis = residualOf(whitened, fit.axes).map((value) => value / length);
  return {
    axes: [...fit.axes, axis],
    freedom: fit.freedom - 1,
    outcomeSquares: fit.outcomeSquares - (product / length) ** 2,
    logScale: fit.logScale - Math.log(length),
    measure(dose) {
      const before = fit.measure(dose);
      const along = dot(before.whitened, axis);
      return {
        whitened: before.whitened,
        squares: before.squares - along ** 2,
        product: before.product - (along * product) / length,
      };
    },
  };
}
