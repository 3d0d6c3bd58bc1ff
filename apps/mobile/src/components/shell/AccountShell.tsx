import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../hooks/use-account';
import { FamilyContext, isFamily, useHousehold } from '../../hooks/use-family';
import { useNotificationTaps } from '../../hooks/use-notification-taps';
import { useOnboardingStep } from '../../hooks/use-onboarding';
import { useWaking } from '../../hooks/use-waking';
import { clearOverlays } from '../../store/overlay-store';
import { QuickLog } from '../log/QuickLog';
import { UrgentCare } from '../log/UrgentCare';
import { Onboarding } from '../welcome/Onboarding';

function Overlays(): ReactElement {
  useNotificationTaps();
  // A toast names a person, so none may outlast the account.
  useEffect(() => clearOverlays, []);
  return (
    <>
      <QuickLog />
      <UrgentCare />
    </>
  );
}

/** Shows onboarding until the account has a place and a person, and from then on its screens. */
export function AccountShell({ children }: { children: ReactNode }): ReactElement {
  const household = useHousehold();
  const step = useOnboardingStep(household);
  useWaking(useAccount());
  if (step || !isFamily(household)) return <Onboarding step={step ?? 'waiting'} />;
  return (
    <FamilyContext value={household}>
      {children}
      <Overlays />
    </FamilyContext>
  );
}
