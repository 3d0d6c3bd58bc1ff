import type { DraftFault, LogDraft } from '@catkin/core/diary/log';
import { momentOfWallClock, timeOfMoment, type Clock, type Moment } from '@catkin/core/time/local-time';
import { readTypedTime } from '@catkin/core/time/typed-time';
import { useState } from 'react';
import { useAccount } from './use-account';

export interface LogFormValues extends Omit<LogDraft, 'moment'> {
  /** Null until the user changes the time. */
  when: { date: string; typedTime: string } | null;
}

export type LogFormFault = DraftFault | 'unreadableTime' | 'notStored';

export interface LogForm {
  values: LogFormValues;
  /** The time that stands unless it is changed; null means now. */
  original: Moment | null;
  fault: LogFormFault | null;
  change(changes: Partial<LogFormValues>): void;
  /** Resolves with the draft once `store` has stored it. Otherwise the form shows why not, and keeps its values. */
  submit(store: (draft: LogDraft) => Promise<'saved' | 'gone' | DraftFault>): Promise<LogDraft | null>;
}

function momentFrom(
  { when }: LogFormValues,
  original: Moment | null,
  clock: Clock,
): Moment | null | 'unreadableTime' {
  if (!when) return original;
  const time = readTypedTime(when.typedTime);
  if (!time) return 'unreadableTime';
  if (original?.localDate === when.date && timeOfMoment(original) === time) return original;
  // A log from another zone is edited on that zone's clock.
  const isFromElsewhere =
    original && original.utcOffsetMinutes !== clock.offsetAt(Date.parse(original.loggedAt));
  return momentOfWallClock(
    when.date,
    time,
    isFromElsewhere ? () => original.utcOffsetMinutes : clock.offsetAt,
  );
}

export function useLogForm(initial: LogFormValues, original: Moment | null): LogForm {
  const { clock } = useAccount().device;
  const [values, setValues] = useState(initial);
  const [fault, setFault] = useState<LogFormFault | null>(null);
  return {
    values,
    original,
    fault,
    change(changes) {
      setValues((before) => ({ ...before, ...changes }));
      setFault(null);
    },
    async submit(store) {
      const moment = momentFrom(values, original, clock);
      const draft = moment === 'unreadableTime' ? null : { ...values, moment };
      const outcome = draft ? await store(draft).catch(() => 'notStored' as const) : 'unreadableTime';
      if (outcome !== 'saved' && outcome !== 'gone') setFault(outcome);
      return outcome === 'saved' ? draft : null;
    },
  };
}
