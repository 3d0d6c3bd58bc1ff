import type { Diary } from './diary';
import type { Findings } from './findings';
import { topScores } from './score';

/** The score alone is no evidence, so every culprit could be chance. */
export function analyseDiary(diary: Diary): Findings {
  return { culprits: topScores(diary).map((scored) => ({ ...scored, grade: 'chance' })), verdict: null };
}
