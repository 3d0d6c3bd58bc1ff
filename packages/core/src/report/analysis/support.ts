import { sum } from 'simple-statistics';
import { coldsDuring, dosesOf, type Dose } from './doses';
import { scalesFor, type Evidence, type Scales } from './evidence';
import { moveInStep, type LivedDay } from './lived-days';
import { isSameKind, SUSPECTS, type Suspect } from './suspects';

/** The prior odds of any trigger at all stop here, so that busier air does not mean more false alarms. */
const MOST_TRIGGER_ODDS = 0.75;
/** A suspect's prior odds as a second trigger, against those as the only one. */
const SECOND_TRIGGER_ODDS = 0.5;
/** A Bayes factor under this does not tell two suspects apart. */
const TELLING_BAYES_FACTOR = 3;

interface Backed {
  suspect: Suspect;
  /** Its posterior probability. */
  probability: number;
}

export interface Support {
  /** The likeliest trigger, alone or with another. */
  leader: Backed;
  /** The likeliest trigger beside the leader. */
  second: Backed | undefined;
  /** What moved in step with the leader and would do about as well, with the probability that it adds. */
  rival: Backed | undefined;
}

interface Candidate {
  suspect: Suspect;
  doses: Dose[];
}

interface Explanation extends Evidence {
  suspect: Suspect;
  /** Posterior, against nothing but noise. */
  odds: number;
}

function noTriggerPrior(candidates: readonly Candidate[]): number {
  const priors = candidates.map(
    ({ suspect, doses }) => suspect.priorOdds * sum(doses.map(({ prior }) => prior)),
  );
  return Math.max(1, sum(priors) / MOST_TRIGGER_ODDS);
}

function likeliestFirst(candidates: readonly Candidate[], weigh: Scales, baseOdds: number): Explanation[] {
  return candidates
    .map(({ suspect, doses }) => {
      const evidence = weigh(doses);
      return { ...evidence, suspect, odds: baseOdds * suspect.priorOdds * evidence.bayesFactor };
    })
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
  const scalesBeside = scalesFor(days);
  const weighAlone = scalesBeside([]);
  const singles = likeliestFirst(candidates, weighAlone, 1);
  const [leader, ...others] = singles;
  if (!leader) return null;

  const partners = candidates.filter(({ suspect }) => !isSameKind(suspect, leader.suspect));
  const weighBesideLeader = scalesBeside([leader.dose]);
  const pairs = likeliestFirst(partners, weighBesideLeader, leader.odds * SECOND_TRIGGER_ODDS);
  // Anyone may have had a cold. It speaks for "no trigger" only as far as it explains the leader's own days.
  const colds = coldsDuring(days);
  const excuse = (1 + weighAlone(colds).bayesFactor) / (1 + weighBesideLeader(colds).bayesFactor);
  const allOdds = noTriggerPrior(candidates) * excuse + oddsOf(singles) + oddsOf(pairs);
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
