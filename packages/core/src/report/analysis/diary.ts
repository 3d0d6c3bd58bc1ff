import type { DayMeans } from '../history';

/** What the analysis knows of one person over one window. A place is an index into `places`. */
export interface Diary {
  /** Every date of the window, oldest first. */
  dates: readonly string[];
  /** Each place's daily means, within the window. A place may lack some of its dates. */
  places: readonly (readonly DayMeans[])[];
  logs: readonly { date: string; totalSeverity: number; place: number }[];
  clearDays: readonly { date: string; place: number }[];
}
