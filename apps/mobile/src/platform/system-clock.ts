import type { DeviceClock } from './device';

export const systemClock: DeviceClock = {
  now: () => Date.now(),
  offsetAt: (ms) => 0 - new Date(ms).getTimezoneOffset(),
  timezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
