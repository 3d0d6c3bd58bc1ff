import type { Severity, Symptom, SymptomType } from '@catkin/core/diary/symptoms';

export const symptomName: Record<SymptomType, string> = {
  sneezing: 'Sneezing',
  runnyNose: 'Runny nose',
  itchyEyes: 'Itchy eyes',
  headache: 'Headache',
  cough: 'Cough',
  wheeze: 'Wheeze',
  shortnessOfBreath: 'Shortness of breath',
  fatigue: 'Fatigue',
};

/** On the chips of the full form. */
export const symptomChipName: Record<SymptomType, string> = {
  ...symptomName,
  sneezing: 'Sneezing / hay fever',
};

export const severityWord: Record<Severity, string> = { 1: 'mild', 2: 'moderate', 3: 'severe' };

/** "Runny nose, itchy eyes" */
export function symptomList(symptoms: readonly Pick<Symptom, 'type'>[]): string {
  return symptoms
    .map(({ type }, index) => (index ? symptomName[type].toLowerCase() : symptomName[type]))
    .join(', ');
}
