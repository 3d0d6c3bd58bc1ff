import type { Units } from '@catkin/core/account/account';
import type { Factor } from '@catkin/core/air/factors';
import type { Culprit, Findings, Verdict } from '@catkin/core/report/analysis/findings';
import { agreeing, factorPhrase, measure, shortName } from './air';
import { briefName, capitalised } from './common';

const WEATHER_PHRASES: Partial<Record<Factor, Record<Verdict['direction'], string>>> = {
  tempC: { high: 'warm weather', low: 'cold air' },
  humidity: { high: 'humid air', low: 'dry air' },
};

const GRADES = { strong: 'Strong evidence', some: 'Some evidence', chance: 'Could be chance' };

export const NO_CLEAR_TRIGGER = 'No clear trigger yet';

/** "birch pollen", "cold air" */
export function triggerPhrase({ factor, direction }: Pick<Verdict, 'factor' | 'direction'>): string {
  return WEATHER_PHRASES[factor]?.[direction] ?? factorPhrase(factor);
}

/** "Birch: hard day for Mia" */
export function hardDayPhrase(verdict: Verdict, name: string): string {
  return `${capitalised(triggerPhrase(verdict)).replace(' pollen', '')}: hard day for ${briefName(name)}`;
}

export function gradePhrase(culprit: Culprit): string {
  if (culprit.grade !== 'risesWith') return GRADES[culprit.grade];
  return `Rises with ${shortName(culprit.other).toLowerCase()}`;
}

function comparison(verdict: Verdict, units: Units): string {
  const { factor, direction, level, hardDays, otherDays, comparedBy } = verdict;
  const beyond = `${direction === 'high' ? 'over' : 'under'} ${measure(factor, level, units, factor === 'tempC' ? 0 : 1)}`;
  if (comparedBy === 'frequency') {
    return `Symptoms came on ${hardDays.loggedDays} of ${hardDays.days} days that averaged ${beyond}, and on ${otherDays.loggedDays} of ${otherDays.days} other days.`;
  }
  const [hard, other] = [hardDays, otherDays].map(({ severity, knownDays }) =>
    (severity / knownDays).toFixed(1),
  );
  return `Severity was ${hard} on days that averaged ${beyond}, and ${other} on the others.`;
}

/** So that the page does not seem to contradict itself when the verdict is missing from the culprits. */
function whyScoreMisses({ direction }: Verdict, culprits: readonly Culprit[]): string {
  if (direction === 'low') return 'The score below looks only for high levels, so it cannot show this.';
  return culprits.length < 3
    ? 'The score below compares logged days with all days, which hides a trigger when symptoms also come on other days.'
    : 'The score below ranks others higher, but they follow the symptoms less closely from day to day.';
}

export interface Conclusion {
  badge: string | null;
  headline: string;
  details: string[];
}

/** The report's answer, worded once for the screen and the handout. */
export function concludeFrom({ verdict, culprits }: Findings, name: string, units: Units): Conclusion {
  if (!verdict) {
    const lead =
      culprits.length > 0
        ? `Some things ran high when ${name} had symptoms, but that could still be chance.`
        : `Nothing measured in the air stands out in ${name}’s logs so far.`;
    const help =
      'Marking good days with “Feeling fine” helps most, and so does logging through more kinds of weather.';
    return { badge: null, headline: NO_CLEAR_TRIGGER, details: [lead, help] };
  }
  const subject = `${capitalised(triggerPhrase(verdict))} ${agreeing(verdict.factor, 'is', 'are')}`;
  const isCulprit = culprits.some(({ factor }) => factor === verdict.factor);
  const rival =
    verdict.rival &&
    `${capitalised(factorPhrase(verdict.rival))} ${agreeing(verdict.rival, 'fits', 'fit')} the diary about as well, so the two cannot be told apart yet.`;
  return {
    badge: GRADES[verdict.evidence],
    headline: isCulprit
      ? `${subject} ${name}’s most likely trigger`
      : `${subject} a pattern worth watching for ${name}`,
    details: [comparison(verdict, units), rival, !isCulprit && whyScoreMisses(verdict, culprits)].filter(
      (sentence) => typeof sentence === 'string',
    ),
  };
}
