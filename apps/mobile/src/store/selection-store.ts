import type { Place } from '@catkin/core/place/location';
import type { ReportWindow } from '@catkin/core/report/history';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the user is looking at. */
export interface Selection {
  profileId: string | null;
  reportWindow: ReportWindow;
  /** Another place than home, whose forecast is shown. It moves neither logs nor alerts. */
  viewedPlace: Place | null;
}

export function newSelectionStore(remembered: Omit<Selection, 'viewedPlace'>): StoreApi<Selection> {
  return createStore<Selection>(() => ({ ...remembered, viewedPlace: null }));
}
