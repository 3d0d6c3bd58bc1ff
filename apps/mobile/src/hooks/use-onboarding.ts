import type { Household } from '../db/household-queries';
import { useRemembered } from './use-account';

export type OnboardingStage = 'waiting' | 'place' | 'person' | 'notifications';

/** The first thing that this account still lacks on this phone. What the server already holds is not asked again. */
export function useOnboardingStep({ home, profiles }: Household): OnboardingStage | null {
  const hasPulled = useRemembered('hasPulled');
  const position = useRemembered('position');
  const notificationsOffered = useRemembered('notificationsOffered');
  if (!hasPulled) return 'waiting';
  // A permission belongs to the phone, so someone who follows GPS is asked again on a new one.
  if (!home || (home.source === 'gps' && !position && !notificationsOffered)) return 'place';
  if (profiles.length === 0) return 'person';
  return notificationsOffered ? null : 'notifications';
}
