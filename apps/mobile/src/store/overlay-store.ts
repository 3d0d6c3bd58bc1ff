import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  undo?: () => Promise<unknown>;
}

interface Overlays {
  toast: ToastMessage | null;
  isQuickLogOpen: boolean;
  isUrgentCareOpen: boolean;
  /** While a screen has a dialog up, those two wait: iOS shows one modal at a time. */
  openDialogs: number;
}

const NONE = { toast: null, isQuickLogOpen: false, isUrgentCareOpen: false };

/** What lies over the screens, and can be raised from any of them. */
export const useOverlays = create<Overlays>(() => ({ ...NONE, openDialogs: 0 }));

export function clearOverlays(): void {
  useOverlays.setState(NONE);
}

export function announce(text: string, undo?: ToastMessage['undo']): void {
  useOverlays.setState({ toast: { text, undo } });
}

export function openQuickLog(): void {
  useOverlays.setState({ isQuickLogOpen: true, toast: null });
}

/** Returns the way to let them through again. */
export function holdOverlaysBack(): () => void {
  const count = (change: number): void =>
    useOverlays.setState(({ openDialogs }) => ({ openDialogs: openDialogs + change }));
  count(1);
  return () => count(-1);
}
