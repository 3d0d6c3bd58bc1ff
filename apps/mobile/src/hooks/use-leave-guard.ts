import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** Set while the user is being asked whether to leave. */
  leave: (() => void) | null;
  stay(): void;
  /** Lets the next departure through, once the work is saved. */
  release(): void;
}

/** Holds the screen when there is unsaved work, however the user tries to leave it. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [leave, setLeave] = useState<LeaveGuard['leave']>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    const proceed = (): void => navigation.dispatch(data.action);
    if (isReleased.current) proceed();
    else setLeave(() => proceed);
  });
  return {
    leave,
    stay: () => setLeave(null),
    release() {
      isReleased.current = true;
    },
  };
}
