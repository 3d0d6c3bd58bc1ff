export const SYMPTOM_TYPES = [
  'sneezing',
  'runnyNose',
  'itchyEyes',
  'headache',
  'cough',
  'wheeze',
  'shortnessOfBreath',
  'fatigue',
] as const;
export type SymptomType = (typeof SYMPTOM_TYPES)[number];

export const SEVERITIES = [1, 2, 3] as const;
export type Severity = (typeof SEVERITIES)[number];
export const DEFAULT_SEVERITY: Severity = 2;

/** A symptom as picked on a chip. */
export interface Symptom {
  type: SymptomType;
  severity: Severity;
}

export function totalSeverity(symptoms: readonly Symptom[]): number {
  return symptoms.reduce((total, { severity }) => total + severity, 0);
}

export function needsUrgentCareCheck(symptoms: readonly Symptom[]): boolean {
  return symptoms.some(
    ({ type, severity }) => severity === 3 && (type === 'wheeze' || type === 'shortnessOfBreath'),
  );
}

const USUAL_SYMPTOM_COUNT = 3;
const STARTERS: readonly SymptomType[] = ['sneezing', 'runnyNose', 'itchyEyes'];
const ASTHMA_STARTERS: readonly SymptomType[] = ['sneezing', 'cough', 'wheeze'];

/**
 * The symptoms worth a one-tap chip: the most frequent of the recent ones, topped up with common ones.
 * They come in the list's fixed order, so that a chip does not move as its count grows.
 */
export function usualSymptoms(recent: readonly Symptom[], hasAsthma: boolean): SymptomType[] {
  const starters = hasAsthma ? ASTHMA_STARTERS : STARTERS;
  const weight = (type: SymptomType): number =>
    recent.filter((symptom) => symptom.type === type).length + (starters.includes(type) ? 0.5 : 0);
  const usual = [...SYMPTOM_TYPES].sort((a, b) => weight(b) - weight(a)).slice(0, USUAL_SYMPTOM_COUNT);
  return SYMPTOM_TYPES.filter((type) => usual.includes(type));
}
