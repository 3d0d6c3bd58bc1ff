import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOverlays } from '../store/overlay-store';

const SHOWN_MS = 5000;
const SHOWN_WITH_UNDO_MS = 8000;

/** Speaks each toast once and takes it down in time, whichever screens it is shown on meanwhile. */
export function useToastLife(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useOverlays.subscribe(({ toast }, before) => {
      if (!toast || toast === before.toast) return;
      AccessibilityInfo.announceForAccessibility(toast.text);
      clearTimeout(timer);
      timer = setTimeout(
        () => useOverlays.setState({ toast: null }),
        toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS,
      );
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
}
