import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  undo?: () => Promise<unknown>;
}

interface Overlays {
  toast: ToastMessage | null;
  isQuickLogOpen: boolean;
  isUrgentCareOpen: boolean;
}

/** What lies over the screens, and can be raised from any of them. */
export const useOverlays = create<Overlays>(() => ({
  toast: null,
  isQuickLogOpen: false,
  isUrgentCareOpen: false,
}));

export function announce(text: string, undo?: ToastMessage['undo']): void {
  useOverlays.setState({ toast: { text, undo } });
}

export function openQuickLog(): void {
  useOverlays.setState({ isQuickLogOpen: true, toast: null });
}
