import { HOUR_MS, isoAt } from '@catkin/core/time/instants';
import { datesEnding } from '@catkin/core/time/local-time';

const GRAINS = [2, 5, 90, 240, 160, 12, 3, 1, 40, 180, 260, 110, 8, 2, 4, 130, 20, 3, 1];
const DATES = datesEnding('2027-05-16', 100);

/** Gives the feed spells of birch, at most `peak` grains, and returns Berlin logs that follow them until 10 May. */
export function followBirch(feed, { peak = 260, note } = {}) {
  const grainsOn = (date) => GRAINS[DATES.indexOf(date) % GRAINS.length] ?? 0;
  feed.air = (at) => ({ birch: (peak / 260) * grainsOn(isoAt(at + 2 * HOUR_MS).slice(0, 10)) });
  const symptomsOn = (date, index) => ({
    ...(grainsOn(date) > 50 && { sneezing: 3, itchyEyes: grainsOn(date) > 150 ? 3 : 2 }),
    // Headaches come whatever the air.
    ...(index % 3 === 0 && { headache: 1 }),
  });
  return DATES.filter((date) => date <= '2027-05-10')
    .map((date, index) => ({ at: `${date}T13:00:00Z`, note, symptoms: symptomsOn(date, index) }))
    .filter(({ symptoms }) => Object.keys(symptoms).length > 0);
}
