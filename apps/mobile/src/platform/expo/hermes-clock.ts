import { MINUTE_MS } from '@catkin/core/time/instants';
import type { DeviceClock } from '../device';
import { systemClock } from '../system-clock';

/** Screens read the clock as they draw, and asking the system for its zone is slow. */
const ZONE_TRUSTED_MS = 1000;

function offsetsIn(timeZone: string): DeviceClock['offsetAt'] {
  const wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (ms) => {
    const [month = 1, day, year = 0, hour, minute] = wallClock.format(ms).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS - Math.floor(ms / MINUTE_MS);
  };
}

/** In Hermes, `Date` keeps the zone that the process started in, so after a flight only `Intl` knows the local time. */
export function hermesClock(): DeviceClock {
  let { offsetAt } = systemClock;
  let zone = systemClock.timezone();
  let checkedAt = Date.now();
  return {
    ...systemClock,
    offsetAt(ms) {
      if (Math.abs(Date.now() - checkedAt) > ZONE_TRUSTED_MS) {
        const current = systemClock.timezone();
        if (current !== zone) offsetAt = offsetsIn(current);
        zone = current;
        checkedAt = Date.now();
      }
      return offsetAt(ms);
    },
  };
}
