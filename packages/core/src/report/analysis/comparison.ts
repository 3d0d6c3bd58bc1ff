import { standardDeviation } from 'simple-statistics';
import { isHardDay, type DayGroup, type Verdict } from './findings';
import type { LivedDay } from './lived-days';
import type { Suspect } from './suspects';

const MIN_GROUP_DAYS = 3;
/** A level must bring on this share of a full reaction in the most sensitive, or Forecast would mark harmless days. */
const MIN_DOSE_AT_LEVEL = 0.2;

type Comparison = Pick<Verdict, 'level' | 'hardDays' | 'otherDays' | 'comparedBy'>;
type Split = Omit<Comparison, 'comparedBy'>;

interface MeasuredDay {
  mean: number;
  severity: number | null;
}

interface Yardstick {
  comparedBy: Comparison['comparedBy'];
  /** The least gap between the groups that a reader would call a difference. */
  visibleGap: number;
  count(group: DayGroup): number;
  total(group: DayGroup): number;
  /** What a day adds to the total; null if it does not count. */
  amountOn(day: MeasuredDay): number | null;
}

const YARDSTICKS: readonly Yardstick[] = [
  {
    comparedBy: 'frequency',
    visibleGap: 0.15,
    count: ({ days }) => days,
    total: ({ loggedDays }) => loggedDays,
    amountOn: ({ severity }) => (severity ? 1 : 0),
  },
  {
    comparedBy: 'severity',
    visibleGap: 0.5,
    count: ({ knownDays }) => knownDays,
    total: ({ severity }) => severity,
    amountOn: ({ severity }) => severity,
  },
];

/** Whole degrees; otherwise 1 to 9, then fives up to 100, then two significant digits. */
function roundFigure({ factor }: Suspect, mean: number): number {
  // Adding 0 turns −0 into 0.
  if (factor === 'tempC' || mean < 10) return Math.round(mean) + 0;
  return mean < 100 ? 5 * Math.round(mean / 5) : Number(mean.toPrecision(2));
}

/** Round figures that lie between one day's mean and the next higher. */
function levelsToTry(days: readonly MeasuredDay[], suspect: Suspect): number[] {
  const means = [...new Set(days.map(({ mean }) => mean))].sort((a, b) => a - b);
  const between = means
    .slice(1)
    .map((mean, index) => roundFigure(suspect, (mean + (means[index] ?? mean)) / 2));
  return [...new Set(between)].filter((level) =>
    suspect.curves.some((curve) => curve(level) >= MIN_DOSE_AT_LEVEL),
  );
}

function splitAt(level: number, days: readonly MeasuredDay[], { direction }: Suspect): Split {
  const hardDays = { days: 0, loggedDays: 0, knownDays: 0, severity: 0 };
  const otherDays = { ...hardDays };
  for (const { mean, severity } of days) {
    const group = isHardDay({ direction, level }, mean) ? hardDays : otherDays;
    group.days += 1;
    group.loggedDays += severity ? 1 : 0;
    group.knownDays += severity === null ? 0 : 1;
    group.severity += severity ?? 0;
  }
  return { level, hardDays, otherDays };
}

/** The splits whose hard days are visibly worse, each with its gap in standard errors. */
function visibleBy(yardstick: Yardstick, splits: readonly Split[], days: readonly MeasuredDay[]) {
  const { comparedBy, visibleGap, count, total } = yardstick;
  const values = days.flatMap((day) => yardstick.amountOn(day) ?? []);
  if (values.length === 0) return [];
  const deviation = standardDeviation(values);
  return splits.flatMap((split) => {
    const [hard, other] = [count(split.hardDays), count(split.otherDays)];
    if (Math.min(split.hardDays.loggedDays, other) < MIN_GROUP_DAYS) return [];
    const gap = total(split.hardDays) / hard - total(split.otherDays) / other;
    if (gap < visibleGap) return [];
    return {
      comparison: { ...split, comparedBy },
      clarity: gap / (deviation * Math.sqrt(1 / hard + 1 / other)),
    };
  });
}

/** The level and yardstick that show a suspect's effect most clearly. Null if no plain count shows it. */
export function comparisonFor(days: readonly LivedDay[], suspect: Suspect): Comparison | null {
  const measured = days
    .slice(days.findIndex(({ severity }) => severity !== null))
    .flatMap(({ air, severity }) => {
      const mean = air?.[suspect.factor] ?? null;
      return mean === null ? [] : { mean, severity };
    });
  const splits = levelsToTry(measured, suspect).map((level) => splitAt(level, measured, suspect));
  const [clearest] = YARDSTICKS.flatMap((yardstick) => visibleBy(yardstick, splits, measured)).sort(
    (a, b) => b.clarity - a.clarity,
  );
  return clearest?.comparison ?? null;
}
