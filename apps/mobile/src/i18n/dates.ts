import { daysApart, localTimeAt, momentOn, type Clock } from '@catkin/core/time/local-time';
import { format } from 'date-fns/format';

const RELATIVE_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** A date is worded as itself, in no zone: noon keeps it clear of any clock change. */
const worded = (date: string, pattern: string): string => format(new Date(`${date}T12:00:00`), pattern);

export const dateText = {
  weekday: (date: string): string => worded(date, 'EEEE'),
  /** "Wed 12" */
  brief: (date: string): string => worded(date, 'EEE d'),
  /** "12 May" */
  dayMonth: (date: string): string => worded(date, 'd MMM'),
  /** "Wed 12 May" */
  short: (date: string): string => worded(date, 'EEE d MMM'),
  /** "Wednesday 12 May" */
  long: (date: string): string => worded(date, 'EEEE d MMMM'),
  /** "12 May 2027" */
  full: (date: string): string => worded(date, 'd MMMM yyyy'),

  /** "Today", "Yesterday", or the date, with its year if that is not this one. */
  relative(date: string, today: string): string {
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return RELATIVE_DAYS[daysApart(today, date)] ?? worded(date, isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
  },

  /** "today" or "on Wednesday" */
  on: (date: string, today: string): string =>
    RELATIVE_DAYS[daysApart(today, date)]?.toLowerCase() ?? `on ${worded(date, 'EEEE d MMMM')}`,

  asOf(instant: string, clock: Clock): string {
    const ms = Date.parse(instant);
    const { localDate, utcOffsetMinutes } = momentOn(clock, ms);
    const day = localDate < momentOn(clock).localDate ? ' yesterday' : '';
    return `As of ${localTimeAt(ms, utcOffsetMinutes)}${day}`;
  },
};
