import { comparisonFor } from './comparison';
import type { Diary } from './diary';
import type { Culprit, Findings, ScoredFactor, Verdict } from './findings';
import { livedDaysOf, moveInStep, type LivedDay } from './lived-days';
import { topScores } from './score';
import { supportIn, type Support } from './support';
import { isSameKind } from './suspects';

const MIN_DAYS_WITH_ENTRY = 5;
const SOME_PROBABILITY = 0.5;
const STRONG_PROBABILITY = 0.85;

type Trigger = Pick<Verdict, 'factor' | 'direction' | 'evidence'>;

function evidenceAt(probability: number): Verdict['evidence'] | null {
  if (probability >= STRONG_PROBABILITY) return 'strong';
  return probability >= SOME_PROBABILITY ? 'some' : null;
}

/** With a rival it is never strong, but being all but sure of one of the two is worth saying. */
function leadersEvidence({ leader, rival }: Support): Verdict['evidence'] | null {
  const own = evidenceAt(leader.probability);
  if (!rival || isSameKind(rival.suspect, leader.suspect)) return own;
  return own || leader.probability + rival.probability >= STRONG_PROBABILITY ? 'some' : null;
}

function verdictFrom(
  support: Support,
  days: readonly LivedDay[],
  scores: readonly ScoredFactor[],
): Verdict | null {
  const { factor, direction } = support.leader.suspect;
  const isAgainstScore = direction === 'low' && scores.some((scored) => scored.factor === factor);
  const evidence = leadersEvidence(support);
  if (!evidence || isAgainstScore) return null;
  const comparison = comparisonFor(days, support.leader.suspect);
  return (
    comparison && { factor, direction, evidence, rival: support.rival?.suspect.factor ?? null, ...comparison }
  );
}

/** The verdict, then a second trigger if there is one. That is never graded above the verdict. */
function triggersIn({ second }: Support, verdict: Verdict): Trigger[] {
  const evidence = second && evidenceAt(second.probability);
  if (!evidence) return [verdict];
  return [verdict, { ...second.suspect, evidence: verdict.evidence === 'strong' ? evidence : 'some' }];
}

function graded(scored: ScoredFactor, triggers: readonly Trigger[], days: readonly LivedDay[]): Culprit {
  const raised = triggers.filter(({ direction }) => direction === 'high');
  const own = raised.find(({ factor }) => factor === scored.factor);
  if (own) return { ...scored, grade: own.evidence };
  const other = raised.find((trigger) => moveInStep(days, trigger, { ...scored, direction: 'high' }));
  return other ? { ...scored, grade: 'risesWith', other: other.factor } : { ...scored, grade: 'chance' };
}

/** The culprits by score, each with its grade, and the verdict. docs/trigger-method.md has the method. */
export function analyseDiary(diary: Diary): Findings {
  const scores = topScores(diary);
  const days = livedDaysOf(diary);
  const isLongEnough = days.filter(({ severity }) => severity !== null).length >= MIN_DAYS_WITH_ENTRY;
  const support = isLongEnough ? supportIn(days) : null;
  const verdict = support && verdictFrom(support, days, scores);
  const triggers = support && verdict ? triggersIn(support, verdict) : [];
  return { culprits: scores.map((scored) => graded(scored, triggers, days)), verdict };
}
