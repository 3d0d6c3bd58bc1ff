import { sum } from 'simple-statistics';
import { dosesOf } from './doses';
import { evidenceFor, type Evidence } from './evidence';
import { moveInStep, type LivedDay } from './lived-days';
import { isSameKind, SUSPECTS, type Suspect } from './suspects';

/** A suspect's prior odds as a second trigger, against those as the only one. */
const SECOND_TRIGGER_ODDS = 0.5;
/** A Bayes factor under this does not tell two suspects apart. */
const TELLING_BAYES_FACTOR = 3;

export interface Backed {
  suspect: Suspect;
  /** Its posterior probability. */
  probability: number;
}

export interface Support {
  /** The likeliest trigger, alone or with another. */
  leader: Backed;
  /** The likeliest trigger beside the leader. */
  second: Backed | undefined;
  /** What moved in step with the leader, and would do about as well in its stead. */
  rival: Backed | undefined;
}

interface Explanation extends Evidence {
  /** Posterior, against there being no trigger. */
  odds: number;
}

function likeliestFirst(evidence: readonly Evidence[], baseOdds: number): Explanation[] {
  return evidence
    .map((each) => ({ ...each, odds: baseOdds * each.suspect.priorOdds * each.bayesFactor }))
    .sort((a, b) => b.odds - a.odds);
}

function oddsOf(explanations: readonly Explanation[]): number {
  return sum(explanations.map(({ odds }) => odds));
}

function ofKind(explanations: readonly Explanation[], { suspect }: Explanation): Explanation[] {
  return explanations.filter((each) => isSameKind(each.suspect, suspect));
}

/** Weighs no trigger, each suspect alone, and the leader with each other one. Null if nothing could be one. */
export function supportIn(days: readonly LivedDay[]): Support | null {
  const candidates = SUSPECTS.map((suspect) => ({ suspect, doses: dosesOf(days, suspect) })).filter(
    ({ doses }) => doses.length > 0,
  );
  const singles = likeliestFirst(evidenceFor(days, candidates), 1);
  const [leader, ...others] = singles;
  if (!leader) return null;

  const partners = candidates.filter(({ suspect }) => !isSameKind(suspect, leader.suspect));
  const pairs = likeliestFirst(evidenceFor(days, partners, [leader.dose]), leader.odds * SECOND_TRIGGER_ODDS);
  const allOdds = 1 + oddsOf(singles) + oddsOf(pairs);
  const backedBy = ({ suspect }: Explanation, explanations: readonly Explanation[]): Backed => ({
    suspect,
    probability: oddsOf(explanations) / allOdds,
  });

  const [second] = pairs;
  const rival = others.find(
    (other) =>
      leader.bayesFactor / other.bayesFactor < TELLING_BAYES_FACTOR &&
      ofKind(pairs, other).every(({ bayesFactor }) => bayesFactor < TELLING_BAYES_FACTOR) &&
      moveInStep(days, leader.suspect, other.suspect),
  );
  return {
    leader: backedBy(leader, [...ofKind(singles, leader), ...pairs]),
    second: second && backedBy(second, ofKind(pairs, second)),
    rival: rival && backedBy(rival, isSameKind(rival.suspect, leader.suspect) ? [] : ofKind(singles, rival)),
  };
}
