import { FACTORS, isWeather, type Factor } from '../air/factors';
import type { TriggerReport } from './report';

const LEAST_AXIS_TOP = 4;
/** The factor is drawn a little lower than the axis allows, so that the line stands clear of it. */
const FACTOR_HEIGHT = 0.9;

export interface GraphPoint {
  x: number;
  date: string;
  /** Null is a gap. */
  severity: number | null;
  /** The factor's daily mean, scaled to the severity axis. */
  backdrop: number | null;
}

export interface SymptomGraph {
  points: GraphPoint[];
  severityTicks: [0, number, number];
  /** The first, middle and last day. */
  dayTicks: GraphPoint[];
  /** The factor's highest daily mean. */
  factorPeak: number | null;
}

/** The figures of the graph, for the screen and the handout alike. */
export function graphOf({ days }: TriggerReport, factor: Factor | null): SymptomGraph {
  const top = 2 * Math.ceil(Math.max(LEAST_AXIS_TOP, ...days.map(({ severity }) => severity ?? 0)) / 2);
  const means = days.map(({ air }) => (factor && air ? air[factor] : null));
  const known = means.filter((mean) => mean !== null);
  const [floor, peak] = [factor && isWeather(factor) ? Math.min(...known) : 0, Math.max(...known)];
  const scale = (FACTOR_HEIGHT * top) / (peak - floor || 1);
  const points = days.map(({ date, severity }, x) => {
    const mean = means[x] ?? null;
    return { x, date, severity, backdrop: mean === null ? null : (mean - floor) * scale };
  });
  const last = points.length - 1;
  return {
    points,
    severityTicks: [0, top / 2, top],
    dayTicks: points.filter(({ x }) => x === 0 || x === Math.floor(last / 2) || x === last),
    factorPeak: known.length > 0 ? peak : null,
  };
}

/** The factors that can stand behind the graph: the verdict's, the culprits, then every other that has data. */
export function factorsToGraph({ days, findings }: TriggerReport): Factor[] {
  const leading = [findings?.verdict ?? [], findings?.culprits ?? []].flat().map(({ factor }) => factor);
  return [...new Set([...leading, ...FACTORS.filter((factor) => days.some(({ air }) => air?.[factor]))])];
}
