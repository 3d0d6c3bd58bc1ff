import { MINUTE_MS } from '@catkin/core/time/instants';
import { momentOn } from '@catkin/core/time/local-time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAccount } from './use-account';

const TICK_MS = 10_000;

function onTimePassing(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  const resumes = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    resumes.remove();
  };
}

/** Something read off the clock. The component draws again only when the reading changes. */
export function useClockReading<Reading extends string | number | boolean>(
  read: (now: number) => Reading,
): Reading {
  const { clock } = useAccount().device;
  return useSyncExternalStore(onTimePassing, () => read(clock.now()));
}

/** The start of this minute. */
export function useMinute(): number {
  return useClockReading((now) => now - (now % MINUTE_MS));
}

/** The phone's own date. */
export function useLocalDate(): string {
  const { clock } = useAccount().device;
  return useClockReading((now) => momentOn(clock, now).localDate);
}
